import { fireEvent, screen } from '@testing-library/react-native';
import { server } from '../support/environment';
import { failWith } from '../support/fake-server';
import { buildChicken, buildPage } from '../support/fixtures';
import { pressButton, renderApp } from '../support/render-app';

const chicken = buildChicken({ name: 'Pompom' });

function serveFavorite(favoriteChicken) {
  server.handleRequest('listFavorites', () =>
    buildPage([{ chickenId: chicken.id, chicken: favoriteChicken }]),
  );
  server.handleRequest('removeFavorite', () => server.handleRequest('listFavorites', () => buildPage([])));
}

it.each(['longPress', 'accessibilityAction'])('removes a favorite by %s', async (eventName) => {
  serveFavorite(chicken);
  renderApp('/favorites');

  fireEvent(await screen.findByRole('button', { name: /Pompom/ }), eventName);
  await pressButton('Remove');

  expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
  expect(server.getRequests('removeFavorite')[0].params.chickenId).toBe(chicken.id);
});

it('offers to remove a chicken that is no longer available', async () => {
  serveFavorite(null);
  renderApp('/favorites');
  await screen.findByText('No longer available');

  await pressButton('Remove');

  expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
});

it('loads the list on retry after a failure', async () => {
  server.handleRequest('listFavorites', failWith(503, 'service_unavailable'));
  renderApp('/favorites');
  await screen.findByText('Couldn’t load this');
  serveFavorite(chicken);

  await pressButton('Retry');

  expect(await screen.findByText('Pompom')).toBeOnTheScreen();
});
