import { mapValues } from 'es-toolkit';
import type { FakeSenders } from '../fake-senders.js';
import { seedPedigrees, seedRecords } from './seed-breeding.js';
import { SeedClient } from './seed-client.js';
import { seedChickens, seedUsers } from './seed-flocks.js';
import { seedMatches } from './seed-matches.js';
import { SEED_USERS } from './seed-users.js';

/** Fills the empty database of the server at `apiUrl`, whose sign-in codes arrive in `senders`. */
export async function seedDatabase(apiUrl: string, senders: FakeSenders): Promise<void> {
  const clients = mapValues(SEED_USERS, () => new SeedClient(apiUrl, senders));
  await seedUsers(clients);
  const chickenIds = await seedChickens(clients);
  await seedMatches(clients, chickenIds);
  await seedPedigrees(clients, chickenIds);
  await seedRecords(clients, chickenIds);
}
