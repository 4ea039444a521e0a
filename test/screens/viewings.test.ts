import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { queryClient } from '@/hooks/query/query-client';
import { addDays, getToday } from '@/utils/dates';
import { device, server } from '../support/environment';
import { failWith } from '../support/fake-server';
import { buildMatch, buildMessage, buildPage, MY_USER_ID } from '../support/fixtures';
import { pressButton, renderApp, typeText } from '../support/render-app';
import { buildViewing } from '../support/viewings';

const match = buildMatch({ lastSequence: 1 });
const PAST_INSTANT = '2020-01-01T03:00:00.000Z';

async function renderCard(overrides = {}, matchOverrides = {}) {
  const viewing = buildViewing(match, overrides);
  const message = buildMessage(match, 1, {
    kind: 'viewing',
    body: null,
    viewing,
    senderId: viewing.proposerId,
  });
  server.handleRequest('getMatch', () => ({ ...match, ...matchOverrides }));
  server.handleRequest('getMessagePage', () => buildPage([message]));
  renderApp(`/chat/${match.id}`);
  await screen.findByText(viewing.placeName);
  return viewing;
}

const changeStatus = (viewing, status) => ({ ...viewing, status, updatedAt: new Date().toISOString() });

function getCardButtonLabels() {
  return within(screen.getByLabelText('Viewing'))
    .queryAllByRole('button')
    .map((button) => button.props.accessibilityLabel);
}

async function renderProposal() {
  server.handleRequest('getMatch', () => match);
  renderApp(`/chat/${match.id}/viewing`);
  await typeText('Place', ' Wang Thong ');
}

async function sendProposal() {
  const requestIndex = server.getRequests('proposeViewing').length;
  await pressButton('Send proposal');
  return waitFor(() => server.getRequests('proposeViewing')[requestIndex].body);
}

describe('card', () => {
  it.each([
    ['Waiting for you', {}, ['Accept', 'Decline', 'Propose change']],
    ['Waiting for a reply', { proposerId: MY_USER_ID }, ['Propose change', 'Cancel viewing']],
    [
      'Accepted',
      { status: 'accepted' },
      ['Add to calendar', 'Open in maps', 'Propose change', 'Cancel viewing'],
    ],
    ['Expired', { startsAt: PAST_INSTANT }, ['Propose a new time']],
    ['Past viewing', { status: 'accepted', startsAt: PAST_INSTANT }, ['Open in maps']],
    ['Declined', { status: 'declined' }, []],
  ])('offers the actions of the state "%s"', async (statusLabel, overrides, expectedLabels) => {
    await renderCard(overrides);

    expect(screen.getByText(statusLabel)).toBeOnTheScreen();
    expect(getCardButtonLabels()).toEqual(expectedLabels);
  });

  it('offers no action in a read-only chat', async () => {
    await renderCard({}, { isReadOnly: true });

    expect(getCardButtonLabels()).toEqual([]);
  });

  it('expires while it is on screen', async () => {
    const viewing = await renderCard({ startsAt: dayjs().add(5, 'minute').toISOString() });

    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse(viewing.startsAt));

    expect(await screen.findByText('Expired').finally(() => clock.mockRestore())).toBeOnTheScreen();
  });

  it('cancels after a confirmation', async () => {
    const viewing = await renderCard({ status: 'accepted' });
    server.handleRequest('cancelViewing', () => changeStatus(viewing, 'cancelled'));
    await pressButton('Cancel viewing');
    await screen.findByText('Cancel this viewing?');

    fireEvent.press(screen.getAllByRole('button', { name: 'Cancel viewing' }).at(-1));

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('shows the current status after a rejected answer', async () => {
    const viewing = await renderCard();
    server.handleRequest('acceptViewing', failWith(409, 'viewing_already_cancelled'));
    server.handleRequest('getViewing', () => changeStatus(viewing, 'cancelled'));

    await pressButton('Accept');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('adds the time, the place, the note and the pin to the calendar', async () => {
    await renderCard({
      status: 'accepted',
      startsAt: '2099-01-09T03:00:00.000Z',
      note: 'Blue gate',
      lat: 18.7,
      lng: 98.9,
    });

    await pressButton('Add to calendar');

    expect(device.calendar.addEvent).toHaveBeenCalledWith({
      title: 'Chicken viewing with Song Khwae Farm',
      startDate: new Date('2099-01-09T03:00:00.000Z'),
      endDate: new Date('2099-01-09T04:00:00.000Z'),
      location: 'Wang Thong',
      notes: 'Blue gate\n18.700000, 98.900000',
    });
  });

  it('links to system settings when calendar access is denied', async () => {
    device.calendar.addEvent.mockResolvedValue('denied');
    await renderCard({ status: 'accepted' });

    await pressButton('Add to calendar');
    await pressButton('Open settings');

    await waitFor(() => expect(device.openSystemSettings).toHaveBeenCalledTimes(1));
  });
});

describe('proposal', () => {
  beforeEach(() => server.handleRequest('proposeViewing', () => buildViewing(match)));

  it('sends the Bangkok time and the parsed pin', async () => {
    await renderProposal();
    await pressButton('Time: 10:00');
    await typeText('time picker', '14:30');
    await typeText('Map pin', '๑๘.๗๘๘๓, ๙๘.๙๘๕๓');

    expect(await sendProposal()).toMatchObject({
      startsAt: `${addDays(getToday(), 1)}T07:30:00.000Z`,
      placeName: 'Wang Thong',
      lat: 18.7883,
      lng: 98.9853,
    });
  });

  it('shows the coordinates that it read', async () => {
    await renderProposal();

    await typeText('Map pin', `18°47'17.9"N 98°59'07.1"E`);

    expect(await screen.findByText('Pin at 18.788306, 98.985306')).toBeOnTheScreen();
  });

  it('becomes a new proposal when the viewing to replace was cancelled', async () => {
    const viewing = await renderCard();
    await pressButton('Propose change');
    server.handleRequest('proposeViewing', failWith(409, 'viewing_already_cancelled'));
    server.handleRequest('getViewing', () => changeStatus(viewing, 'cancelled'));
    await sendProposal();
    await screen.findByText('This viewing was cancelled.');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await typeText('Note', 'Another day?');

    expect(await sendProposal()).not.toHaveProperty('supersedesId');
  });

  it('repeats the clientId of a change whose response was lost', async () => {
    const viewing = await renderCard();
    await pressButton('Propose change');
    server.handleRequest('proposeViewing', failWith(503, 'service_unavailable'));
    server.handleRequest('getViewing', () => changeStatus(viewing, 'superseded'));
    const { clientId } = await sendProposal();
    await waitFor(() => expect(server.getRequests('getViewing')).not.toEqual([]));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect((await sendProposal()).clientId).toBe(clientId);
  });

  it('rejects a link that is not a map link', async () => {
    await renderProposal();
    await typeText('Map pin', 'https://example.com/farm');

    await pressButton('Send proposal');

    expect(await screen.findByText(/Use coordinates, or a Google Maps/)).toBeOnTheScreen();
    expect(server.getRequests('proposeViewing')).toEqual([]);
  });

  it('repeats the clientId in a retry, but not after an edit', async () => {
    server.handleRequest('proposeViewing', failWith(503, 'service_unavailable'));
    await renderProposal();
    const { clientId } = await sendProposal();

    expect((await sendProposal()).clientId).toBe(clientId);
    await typeText('Place', 'Nan');
    expect((await sendProposal()).clientId).not.toBe(clientId);
  });

  it('starts a change from the viewing that it replaces', async () => {
    const mapUrl = 'https://maps.app.goo.gl/AbC';
    const { id, startsAt } = await renderCard({ mapUrl, note: 'Blue gate' });

    await pressButton('Propose change');

    expect(await sendProposal()).toMatchObject({ supersedesId: id, startsAt, mapUrl, note: 'Blue gate' });
  });
});
