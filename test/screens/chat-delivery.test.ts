import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { FlatList } from 'react-native';
import { server } from '../support/environment';
import { FakeChat } from '../support/fake-chat';
import { setInForeground, setOnline } from '../support/render-app';
import { renderChat, sendText } from '../support/render-chat';

const getList = () => screen.UNSAFE_getByType(FlatList);
const getBodies = (messages) => messages.map((message) => message.body);

/** Reads the list's data, oldest first, because the list renders only the rows near the viewport. */
function getListedBodies() {
  const rows = getList().props.data.filter((row) => row.type !== 'day');
  return rows.map((row) => row.data?.message.body ?? `unsent ${row.entry.body}`).reverse();
}

function receiveMessage(chat) {
  const message = chat.storeMessage();
  chat.updateMatch({ unreadCount: 1 });
  server.emitEvent('message:new', message);
  return { matchId: chat.match.id, messageId: message.id };
}

const scrollList = (y) => fireEvent.scroll(getList(), { nativeEvent: { contentOffset: { y } } });

it('shows messages 1 to 61 once each after reconnecting while 61 is sent', async () => {
  const chat = await renderChat(new FakeChat(0));
  setOnline(false);
  chat.storeMessages(60);
  server.handleEvent('chat:join', () => server.emitEvent('message:new', chat.storeMessage()));

  setOnline(true);

  await waitFor(() => expect(getListedBodies()).toHaveLength(61));
  expect(getListedBodies()).toEqual(getBodies(chat.messages));
});

it('sends 1, 2, 3 and 4 in order when the acknowledgement of 1 is lost', async () => {
  const chat = await renderChat(new FakeChat(0));
  setOnline(false);
  for (const body of ['1', '2', '3']) await sendText(body);
  server.handleEvent('message:send', (request) => {
    const message = chat.storeOwnMessage(request);
    const isFirstAttempt = server.getEvents('message:send').length === 1;
    return isFirstAttempt ? new Promise(() => server.dropSockets()) : { message };
  });

  setOnline(true);
  await sendText('4');

  await waitFor(() => expect(getListedBodies()).toEqual(['1', '2', '3', '4']));
  expect(getBodies(server.getEvents('message:send'))).toEqual(['1', '1', '2', '3', '4']);
});

it.each([
  ['a gap in the sequence', (chat) => server.emitEvent('message:new', chat.storeMessage())],
  ['a match:update that is ahead', (chat) => server.emitEvent('match:update', chat.match)],
  ['a dropped socket', () => server.dropSockets()],
  ['a return to the foreground', () => [false, true].forEach(setInForeground)],
])('fetches a lost message after %s', async (_description, triggerCatchUp) => {
  const chat = await renderChat();
  chat.storeMessage({ body: 'Lost' });

  triggerCatchUp(chat);

  expect(await screen.findByText('Lost')).toBeOnTheScreen();
});

it('joins the chat again after a reconnect', async () => {
  const { match } = await renderChat();

  server.dropSockets();

  await waitFor(() =>
    expect(server.getEvents('chat:join')).toEqual([{ matchId: match.id }, { matchId: match.id }]),
  );
});

it('loads older messages at the top of the list', async () => {
  const chat = await renderChat(new FakeChat(70));

  fireEvent(getList(), 'endReached');

  await waitFor(() => expect(getListedBodies()).toEqual(getBodies(chat.messages)));
});

it.each([
  ['the app is in the background', (isVisible) => setInForeground(isVisible)],
  ['the list is scrolled up', (isVisible) => scrollList(isVisible ? 0 : 900)],
  ['another screen is on top', (isVisible) => act(() => (isVisible ? router.back() : router.push('/likes')))],
])('reports a message as delivered but not as read while %s', async (_description, setVisible) => {
  const chat = await renderChat();
  setVisible(false);

  const receipt = receiveMessage(chat);

  await waitFor(() => expect(server.getEvents('message:delivered')).toEqual([receipt]));
  expect(server.getEvents('message:read')).toEqual([]);
  setVisible(true);
  await waitFor(() => expect(server.getEvents('message:read')).toEqual([receipt]));
});
