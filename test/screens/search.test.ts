import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { server } from '../support/environment';
import { failWith } from '../support/fake-server';
import { buildChicken, buildMedia, buildPage, buildUser } from '../support/fixtures';
import { pressButton, renderApp, typeText } from '../support/render-app';

const getLastSearch = () => ({ ...server.getRequests('searchChickens').at(-1)?.query });

async function selectOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

beforeEach(() => {
  server.handleRequest('listBreedSummaries', () =>
    buildPage([{ breed: 'betong', chickenCount: 12, cover: buildMedia() }]),
  );
  server.handleRequest('searchChickens', () => buildPage([buildChicken({ name: 'Khamin' })]));
  renderApp('/search');
});

it('lists the chickens of a selected breed', async () => {
  await pressButton('Betong, 12 chickens');

  expect(await screen.findByText('Khamin')).toBeOnTheScreen();
  expect(getLastSearch()).toEqual({ query: '', breed: 'betong' });
});

it('returns to the breeds when the last filter is removed', async () => {
  await pressButton('Betong, 12 chickens');

  await pressButton('Remove filter Betong');

  expect(await screen.findByText('Browse by breed')).toBeOnTheScreen();
});

it('keeps the results while the next query loads', async () => {
  await typeText('Search', 'kha');
  await screen.findByText('Khamin');
  let sendResponse;
  server.handleRequest('searchChickens', () => new Promise((resolve) => (sendResponse = resolve)));

  await typeText('Search', ' pom ');
  await waitFor(() => expect(getLastSearch()).toEqual({ query: 'pom' }));

  expect(screen.getByText('Khamin')).toBeOnTheScreen();
  sendResponse(buildPage([buildChicken({ name: 'Pompom' })]));
  await screen.findByText('Pompom');
  expect(screen.queryByText('Khamin')).toBeNull();
});

it('offers no maximum age below the minimum age', async () => {
  await pressButton('Filters');
  await pressButton('Youngest: Any age');
  await selectOption('6 months');
  await waitFor(() => expect(getLastSearch()).toEqual({ query: '', minAgeMonths: '6' }));

  await pressButton('Oldest: Any age');

  const picker = within(await screen.findByLabelText('Oldest'));
  expect(picker.getByText('6 months')).toBeOnTheScreen();
  expect(picker.queryByText('5 months')).toBeNull();
});

it('keeps the query when the filters are reset from the empty state', async () => {
  server.handleRequest('searchChickens', () => buildPage([]));
  await pressButton('Betong, 12 chickens');
  await typeText('Search', 'gold');
  await waitFor(() => expect(getLastSearch()).toEqual({ query: 'gold', breed: 'betong' }));

  await pressButton('Reset filters');

  await waitFor(() => expect(getLastSearch()).toEqual({ query: 'gold' }));
});

it('searches users with the same query', async () => {
  const user = {
    ...buildUser(),
    bio: null,
    createdAt: '2026-06-01T00:00:00Z',
    chickenCount: 3,
    matchId: null,
  };
  server.handleRequest('searchUsers', ({ query }) => buildPage(query.query === 'song' ? [user] : []));
  await typeText('Search', 'song');

  await selectOption('Farms');

  expect(await screen.findByText('Nakhon Ratchasima · 3 chickens')).toBeOnTheScreen();
});

it('repeats a failed search on retry', async () => {
  server.handleRequest('searchChickens', failWith(503, 'service_unavailable'));
  await typeText('Search', 'pom');
  await screen.findByText('Couldn’t load this');
  server.handleRequest('searchChickens', () => buildPage([buildChicken({ name: 'Pompom' })]));

  await pressButton('Retry');

  expect(await screen.findByText('Pompom')).toBeOnTheScreen();
});
