import { buildChatRows } from '@/components/chat/chat-rows';
import { formatRelativeDate } from '@/components/matches/match-format';
import { i18n } from '@/i18n/i18n';
import { buildMatch, buildMessage, MY_USER_ID } from '../support/fixtures';

const match = buildMatch({ otherReadSequence: 2, otherDeliveredSequence: 3 });
const createdAt = '2027-01-08T03:00:00.000Z';
const buildOwnMessage = (sequence) => buildMessage(match, sequence, { senderId: MY_USER_ID, createdAt });

it('separates days at midnight in Bangkok', () => {
  const messages = [
    buildMessage(match, 1, { createdAt: '2027-01-07T16:59:00.000Z' }),
    buildMessage(match, 2, { createdAt: '2027-01-07T17:00:00.000Z' }),
  ];

  const rows = buildChatRows(match, messages, [], MY_USER_ID);

  expect(rows.map((row) => row.date ?? row.type)).toEqual(['2027-01-07', 'message', '2027-01-08', 'message']);
});

it('ends a group where the status changes', () => {
  const rows = buildChatRows(match, [1, 2, 3, 4].map(buildOwnMessage), [], MY_USER_ID).slice(1);

  expect(rows.map(({ data }) => [data.status, data.isGroupEnd])).toEqual([
    ['read', false],
    ['read', true],
    ['delivered', true],
    ['sent', true],
  ]);
});

it('shows a stored message once while its entry is still in the outbox', () => {
  const message = buildOwnMessage(1);
  const entry = { kind: 'text', clientId: message.clientId, queuedAt: Date.parse(createdAt) };

  expect(buildChatRows(match, [message], [entry], MY_USER_ID).map((row) => row.type)).toEqual([
    'day',
    'message',
  ]);
});

it.each([
  ['2027-01-08', 'วันนี้'],
  ['2027-01-07', 'เมื่อวาน'],
  ['2027-01-03', '3 ม.ค.'],
  ['2026-12-31', '31 ธ.ค. 2569'],
])('labels %s as %s', async (date, expectedLabel) => {
  await i18n.changeLanguage('th');

  expect(formatRelativeDate(i18n.t, date, '2027-01-08', 'D MMM')).toBe(expectedLabel);
});
