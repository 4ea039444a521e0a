import { act, screen, waitFor, within } from '@testing-library/react-native';
import { queryClient } from '@/hooks/query/query-client';
import { queryKeys } from '@/hooks/query/query-keys';
import { server } from './environment';
import { buildPage } from './fixtures';
import { pressButton } from './render-app';

export function serveCards(cards) {
  server.handleRequest('getDiscoverPage', () => buildPage(cards));
}

export function waitForTopCard(chicken) {
  return waitFor(() => expect(within(screen.getByTestId('top-card')).getByText(chicken.name)).toBeTruthy());
}

/** Presses the button named `buttonName` while `chicken` is on top, and waits until its card has left. */
export async function swipeCard(chicken, buttonName) {
  await waitForTopCard(chicken);
  await pressButton(buttonName);
  await waitFor(() => expect(screen.queryByLabelText(`About ${chicken.name}`)).not.toBeOnTheScreen());
}

export const getSentSwipes = () =>
  server.getRequests('saveSwipe').map(({ body }) => [body.chickenId, body.action]);

export const refetchCards = () => act(() => queryClient.invalidateQueries({ queryKey: queryKeys.discover }));
