import { act, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '@/hooks/query/query-client';
import { server } from './environment';
import { FakeChat } from './fake-chat';
import { pressButton, renderApp, typeText } from './render-app';

/** Opens `chat`, and waits until the socket has joined it and its requests have ended. */
export async function renderChat(chat = new FakeChat()) {
  renderApp(`/chat/${chat.match.id}`);
  await screen.findByText(chat.messages.at(-1)?.body ?? /You matched with/);
  await waitFor(() => expect(server.getEvents('chat:join')).toHaveLength(1));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  // React Query notifies its components in a timeout.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return chat;
}

export async function sendText(body) {
  await typeText('Message', body);
  await pressButton('Send');
}
