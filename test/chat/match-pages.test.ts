import { getMatchListKey } from '@/hooks/matches/match-cache';
import { loadMatchPage } from '@/hooks/matches/match-pages';
import { queryClient } from '@/hooks/query/query-client';
import { server, startTestSession } from '../support/environment';
import { buildMatch, buildPage } from '../support/fixtures';

const MINUTE_MS = 60_000;

beforeEach(() => startTestSession());
afterEach(() => queryClient.clear());

it.each([
  { cursor: undefined, ageMinutes: 0, expectedRequestCount: 1 },
  { cursor: 'cached', ageMinutes: 59, expectedRequestCount: 0 },
  { cursor: 'cached', ageMinutes: 60, expectedRequestCount: 1 },
  { cursor: 'shifted', ageMinutes: 0, expectedRequestCount: 1 },
])(
  'makes $expectedRequestCount requests for the cursor $cursor after $ageMinutes minutes',
  async ({ cursor, ageMinutes, expectedRequestCount }) => {
    const fetchedAt = Date.now() - ageMinutes * MINUTE_MS;
    queryClient.setQueryData(getMatchListKey('conversation'), {
      pages: ['cached', null].map((nextCursor) => ({ ...buildPage([buildMatch()], nextCursor), fetchedAt })),
      pageParams: [undefined, 'cached'],
    });

    await loadMatchPage('conversation', cursor);

    expect(server.getRequests('getMatchPage')).toHaveLength(expectedRequestCount);
  },
);
