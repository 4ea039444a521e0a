import dayjs from 'dayjs';
import { round, uniq } from 'es-toolkit';
import { type Plumage, PLUMAGES } from './plumages.js';
import type { SeedClient } from './seed-client.js';
import { AGE_MONTHS_BY_NAME, SEED_USERS, type SeedUser, type SeedUserKey } from './seed-users.js';

/** View 2 is a close-up; views 1 and 3 show the whole chicken. */
const VIEWS = [1, 3, 2];

export type SeedClients = Record<SeedUserKey, SeedClient>;
/** Chicken ids by name. */
export type ChickenIds = Map<string, string>;

const SEED_USER_ENTRIES = Object.entries(SEED_USERS) as [SeedUserKey, SeedUser][];

async function createUser(
  client: SeedClient,
  { email, phone, displayName, province, bio, chickens }: SeedUser,
): Promise<void> {
  await client.signIn(email);
  const [plumage] = Object.values(chickens);
  const avatarMediaId = plumage && (await client.uploadImage(`${plumage}-2`, 'avatar'));
  await client.callApi('PUT', '/me/profile', { displayName, province, bio, avatarMediaId });
  if (phone) await client.addIdentifier(phone);
}

export async function seedUsers(clients: SeedClients): Promise<void> {
  await Promise.all(SEED_USER_ENTRIES.map(([key, user]) => createUser(clients[key], user)));
}

/** `variant` counts the earlier chickens of this plumage, and gives each its own cover, age and weight. */
async function createChicken(
  client: SeedClient,
  name: string,
  plumage: Plumage,
  variant: number,
): Promise<string> {
  const imageNames = VIEWS.map((_, index) => `${plumage}-${VIEWS[(variant + index) % VIEWS.length]}`);
  const ageMonths = AGE_MONTHS_BY_NAME[name] ?? 3 + name.length + variant * 7;
  const hatchDate = dayjs().subtract(ageMonths, 'month').subtract(name.length, 'day');
  const { id } = await client.createResource('/chickens', {
    ...PLUMAGES[plumage],
    name,
    weightKg: round(PLUMAGES[plumage].weightKg + variant / 10, 1),
    hatchDate: hatchDate.format('YYYY-MM-DD'),
    bandNumber: hatchDate.format('YYMM-DD'),
    isOpenForBreeding: ageMonths >= 12,
    mediaIds: await Promise.all(imageNames.map((imageName) => client.uploadImage(imageName, 'chicken'))),
  });
  return id;
}

/** Creates the chickens in rounds of one for each user, so that neighbouring cards have different owners. */
export async function seedChickens(clients: SeedClients): Promise<ChickenIds> {
  const chickens = SEED_USER_ENTRIES.flatMap(([key, user]) =>
    Object.entries(user.chickens).map(([name, plumage], roundIndex) => ({ key, name, plumage, roundIndex })),
  );
  const chickenIds: ChickenIds = new Map();
  // The first round is the fullest. Created last, it is at the top of Discover.
  for (const roundIndex of uniq(chickens.map((chicken) => chicken.roundIndex)).reverse()) {
    const creations = chickens
      .filter((chicken) => chicken.roundIndex === roundIndex)
      .map(async (chicken) => {
        const variant = chickens.filter(({ plumage }) => plumage === chicken.plumage).indexOf(chicken);
        chickenIds.set(
          chicken.name,
          await createChicken(clients[chicken.key], chicken.name, chicken.plumage, variant),
        );
      });
    await Promise.all(creations);
  }
  return chickenIds;
}
