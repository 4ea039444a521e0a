import { invalidateQueries } from '../query/query-client';
import { queryKeys } from '../query/query-keys';

/** A block changes what each user sees of the other, closes their chat and cancels their viewings. */
export function invalidateBlockQueries(): void {
  invalidateQueries(
    queryKeys.blocks,
    queryKeys.chicken,
    queryKeys.clutches,
    queryKeys.discover,
    queryKeys.favorites,
    queryKeys.likes,
    queryKeys.matches,
    queryKeys.messages,
    queryKeys.pedigrees,
    queryKeys.reminders,
    queryKeys.search,
    queryKeys.users,
    queryKeys.viewings,
  );
}
