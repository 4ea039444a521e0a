import { randomUUID } from 'node:crypto';
import type {
  Account,
  AppConfig,
  Chicken,
  Match,
  Media,
  Message,
  Page,
  Profile,
  UserSummary,
} from '@/types/api';

export const MY_USER_ID = randomUUID();

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}

export function buildUser(overrides: Partial<UserSummary> = {}): UserSummary {
  return {
    id: randomUUID(),
    displayName: 'Song Khwae Farm',
    province: 'TH-30',
    avatarUrl: null,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...buildUser({ id: MY_USER_ID, displayName: 'Lanna Farm', province: 'TH-50' }),
    bio: null,
    language: 'en',
    notifyMatches: true,
    notifyMessages: true,
    notifyViewings: true,
    notifyRecords: true,
    status: 'active',
    createdAt: '2026-06-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return { id: MY_USER_ID, phone: '+66812345678', email: null, profile: buildProfile(), ...overrides };
}

export function buildAppConfig(overrides: Partial<AppConfig> = {}): AppConfig {
  return {
    signInMethods: ['phone', 'email'],
    isPushEnabled: true,
    supportEmail: 'support@example.com',
    provinces: [
      {
        code: 'TH-30',
        nameTh: 'นครราชสีมา',
        nameEn: 'Nakhon Ratchasima',
        region: 'northeast',
        aliases: ['โคราช', 'Korat'],
      },
      { code: 'TH-50', nameTh: 'เชียงใหม่', nameEn: 'Chiang Mai', region: 'north', aliases: [] },
    ],
    breeds: [
      {
        code: 'lueang_hang_khao',
        nameTh: 'เหลืองหางขาว',
        nameEn: 'Lueang Hang Khao',
        group: 'thai_native',
        aliases: [],
      },
      { code: 'betong', nameTh: 'เบตง', nameEn: 'Betong', group: 'utility', aliases: [] },
      { code: 'other', nameTh: 'อื่น ๆ', nameEn: 'Other', group: null, aliases: [] },
    ],
    ...overrides,
  };
}

export function buildMedia(overrides: Partial<Media> = {}): Media {
  const id = randomUUID();
  return {
    id,
    kind: 'photo',
    url: `/media/${id}/full.webp`,
    cardUrl: `/media/${id}/card.webp`,
    thumbnailUrl: `/media/${id}/thumbnail.webp`,
    thumbhash: '',
    width: 800,
    height: 1000,
    durationSec: null,
    ...overrides,
  };
}

export function buildChicken(overrides: Partial<Chicken> = {}): Chicken {
  return {
    id: randomUUID(),
    name: 'Khamin',
    breed: 'betong',
    breedOther: null,
    sex: 'hen',
    color: 'Gold',
    hatchDate: '2026-03-01',
    weightKg: 2.5,
    description: null,
    province: 'TH-30',
    bandNumber: null,
    bloodline: null,
    isOpenForBreeding: false,
    flockStatus: 'in_flock',
    status: 'active',
    isPublished: true,
    likeCount: 0,
    createdAt: '2026-12-01T00:00:00.000Z',
    isLiked: false,
    isFavorite: false,
    media: [buildMedia()],
    owner: buildUser(),
    ...overrides,
  };
}

export function buildMatch(overrides: Partial<Match> = {}): Match {
  return {
    id: randomUUID(),
    otherUser: buildUser(),
    myChicken: { id: randomUUID(), name: 'Khamin', sex: 'hen', cover: buildMedia() },
    otherChicken: { id: randomUUID(), name: 'Thong Thae', sex: 'rooster', cover: buildMedia() },
    isReadOnly: false,
    isBlockedByMe: false,
    lastMessage: null,
    lastSequence: 0,
    unreadCount: 0,
    otherDeliveredSequence: 0,
    otherReadSequence: 0,
    nextViewing: null,
    createdAt: '2026-12-01T00:00:00.000Z',
    lastMessageAt: null,
    ...overrides,
  };
}

/** A text message from the other member of `match`. */
export function buildMessage(match: Match, sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    matchId: match.id,
    sequence,
    senderId: match.otherUser!.id,
    clientId: randomUUID(),
    kind: 'text',
    body: `Message ${sequence}`,
    image: null,
    viewing: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
