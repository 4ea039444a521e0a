import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { FlatList, Linking } from 'react-native';
import * as links from '@/utils/links';
import { server } from '../support/environment';
import { FakeChat } from '../support/fake-chat';
import { failWith } from '../support/fake-server';
import { buildMatch } from '../support/fixtures';
import { pressButton, setOnline, typeText } from '../support/render-app';
import { renderChat, sendText } from '../support/render-chat';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('shows a message as sent, then delivered, then read', async () => {
  const chat = await renderChat();
  await sendText('Hello');
  await screen.findByText(/^Sent \d/);
  const receipt = { matchId: chat.match.id, messageId: chat.messages[1].id, sequence: 2 };

  server.emitEvent('message:ack', receipt);
  await screen.findByText(/^Delivered \d/);
  server.emitEvent('message:read', receipt);

  expect(await screen.findByText(/^Read \d/)).toBeOnTheScreen();
});

it('appends a suggested greeting to the draft of an empty chat', async () => {
  await renderChat(new FakeChat(0));
  await typeText('Message', 'Hello.');

  await pressButton('Which bloodline?');

  expect(screen.getByDisplayValue('Hello. Which bloodline?')).toBeOnTheScreen();
});

it('shows a message as failed after 30 s, and as pending again after a tap', async () => {
  await renderChat();
  setOnline(false);
  await sendText('Hello');
  await screen.findByText('Pending');

  const getRealTime = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 30_000);
  await pressButton('Not sent. Tap to retry');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  clock.mockRestore();
});

describe('a rejected message', () => {
  let chat;
  beforeEach(async () => {
    chat = await renderChat();
    server.handleEvent('message:send', failWith(403, 'chat_read_only'));
    await sendText('Hello');
    await screen.findByText('Not sent. This chat is read-only.');
  });

  it('is sent on retry', async () => {
    server.handleEvent('message:send', (request) => ({ message: chat.storeOwnMessage(request) }));

    await pressButton('Retry');

    expect(await screen.findByText(/^Sent \d/)).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await pressButton('Delete');
    await screen.findByText('Delete this message?');

    fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

    await waitFor(() => expect(screen.queryAllByText('Hello').length).toBe(0));
  });
});

it('keeps a text over the limit and does not send it', async () => {
  await renderChat();

  await typeText('Message', 'ก'.repeat(2001));

  expect(await screen.findByText('At most 2000 characters. This message has 2001.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('keeps a draft for each chat', async () => {
  const chat = await renderChat();
  const otherMatch = buildMatch();
  server.handleRequest('getMatch', ({ params }) => (params.id === otherMatch.id ? otherMatch : chat.match));
  await typeText('Message', 'Unfinished');

  act(() => router.replace(`/chat/${otherMatch.id}`));
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  act(() => router.replace(`/chat/${chat.match.id}`));

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Unfinished');
});

it('copies a message on a long press', async () => {
  await renderChat();

  fireEvent(screen.getByText('Message 1'), 'longPress');

  await screen.findByText('Message copied');
  expect(setStringAsync).toHaveBeenCalledWith('Message 1');
});

it('dials a phone number in a message', async () => {
  const chat = await renderChat();
  Linking.openURL.mockResolvedValue(true);
  server.emitEvent('message:new', chat.storeMessage({ body: 'โทร 081-234-5678 ครับ' }));

  fireEvent.press(await screen.findByText('081-234-5678'));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:0812345678');
});

it('shows the typing indicator until the message arrives', async () => {
  const chat = await renderChat();
  server.emitEvent('chat:typing', { matchId: chat.match.id });
  await screen.findByText('Typing…');

  server.emitEvent('message:new', chat.storeMessage());

  await screen.findByText('Message 2');
  expect(screen.getByText('Thong Thae and Khamin')).toBeOnTheScreen();
});

it('disables the input after an unmatch, which it confirms as permanent', async () => {
  const chat = await renderChat();
  server.handleRequest('unmatchUsers', () => chat.updateMatch({ isReadOnly: true, otherChicken: null }));
  await pressButton('Chat options');
  await pressButton('Unmatch');
  await screen.findByText(/This is permanent/);

  fireEvent.press(screen.getAllByRole('button', { name: 'Unmatch' }).at(-1));

  await screen.findByText(/This chat is read-only/);
  expect(screen.getByLabelText('Message')).toBeDisabled();
});

describe('rendering', () => {
  it('re-renders no list while the user types', async () => {
    await renderChat(new FakeChat(5));
    const renderList = jest.spyOn(FlatList.prototype, 'render');

    for (const text of ['H', 'He', 'Hello']) await typeText('Message', text);

    expect(renderList).not.toHaveBeenCalled();
    await pressButton('Send');
    expect(renderList).toHaveBeenCalled();
  });

  it('re-renders no unchanged row for a new message', async () => {
    const chat = await renderChat(new FakeChat(5));
    // Each render of a text row calls splitLinks with its body.
    const splitLinks = jest.spyOn(links, 'splitLinks');

    server.emitEvent('message:new', chat.storeOwnMessage({ clientId: 'other-phone', body: 'New' }));

    await screen.findByText('New');
    expect(splitLinks.mock.calls).toEqual([['New']]);
  });
});
