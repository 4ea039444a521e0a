import { fireEvent, screen } from '@testing-library/react-native';
import { queryClient } from '@/hooks/query/query-client';
import { queryKeys } from '@/hooks/query/query-keys';
import { server } from '../support/environment';
import { buildChicken, buildPage } from '../support/fixtures';
import { pressButton, renderApp, setOnline, typeText } from '../support/render-app';

const hen = buildChicken({ name: 'ขมิ้น', status: 'draft' });
const rooster = buildChicken({
  name: 'ทองแท้',
  sex: 'rooster',
  bandNumber: 'KN-14',
  status: 'hidden',
  flockStatus: 'sold',
});

const buildOwnPage = (chickens, nextCursor?) => ({
  ...buildPage(chickens, nextCursor),
  totalCount: 2,
  totalLikeCount: 213,
});

async function renderTwoPages() {
  server.handleRequest('listOwnChickens', ({ query }) =>
    query.cursor ? buildOwnPage([rooster]) : buildOwnPage([hen], 'page-2'),
  );
  renderApp('/my-chickens');
  await screen.findByText(rooster.name);
}

it('shows the totals and the status badges', async () => {
  await renderTwoPages();

  for (const text of ['2 chickens · 213 likes in all', 'Draft', 'Under review', 'Sold']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it.each(['เเท้', 'kn-๑๔'])('searches the cached chickens for %s while offline', async (query) => {
  await renderTwoPages();
  setOnline(false);

  await typeText('Search', query);

  expect(screen.getByText(rooster.name)).toBeOnTheScreen();
  expect(screen.queryByText(hen.name)).toBeNull();
});

it('filters the cached chickens by sex while offline', async () => {
  await renderTwoPages();
  setOnline(false);

  await pressButton('Sex: All');
  fireEvent.press(await screen.findByRole('radio', { name: 'Hen' }));

  expect(screen.getByText(hen.name)).toBeOnTheScreen();
  expect(screen.queryByText(rooster.name)).toBeNull();
});

it('searches on the server when more chickens exist than are cached', async () => {
  server.handleRequest('listOwnChickens', ({ query }) =>
    query.query ? buildOwnPage([rooster]) : buildOwnPage([buildChicken()], 'next-page'),
  );
  renderApp('/my-chickens');

  await typeText('Search', 'ทอง');

  expect(await screen.findByText(rooster.name)).toBeOnTheScreen();
});

it.each([
  { elapsedMs: 14_000, expectedFetchCount: 0 },
  { elapsedMs: 15_000, expectedFetchCount: 1 },
])(
  'starts $expectedFetchCount refetches of two pages on focus after $elapsedMs ms',
  async ({ elapsedMs, expectedFetchCount }) => {
    const startTime = Date.now();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(startTime);
    await renderTwoPages();
    fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
    clock.mockReturnValue(startTime + elapsedMs);

    fireEvent.press(screen.getByRole('tab', { name: 'My Chickens' }));

    clock.mockRestore();
    expect(queryClient.isFetching({ queryKey: queryKeys.myChickens })).toBe(expectedFetchCount);
  },
);
