import { z } from 'zod';

const MEGABYTE = 1024 * 1024;

/** Input limits. The app's forms have a copy, which a test compares with the OpenAPI file. */
export const LIMITS = {
  codeLength: 6,
  codeResendSec: 60,
  displayNameMinLength: 2,
  displayNameMaxLength: 30,
  bioMaxLength: 300,
  chickenNameMaxLength: 30,
  breedOtherMaxLength: 40,
  colorMaxLength: 40,
  descriptionMaxLength: 1000,
  bandNumberMaxLength: 20,
  bloodlineMaxLength: 60,
  weightMinKg: 0.1,
  weightMaxKg: 10,
  chickensPerUser: 1000,
  photosPerChicken: 8,
  videosPerChicken: 2,
  photoMaxBytes: 10 * MEGABYTE,
  photoMaxSidePx: 1600,
  videoMaxBytes: 100 * MEGABYTE,
  videoMaxDurationSec: 60,
  videoDurationToleranceSec: 0.5,
  messageMaxLength: 2000,
  placeNameMaxLength: 120,
  noteMaxLength: 500,
  viewingMinLeadHours: 1,
  viewingMaxLeadDays: 90,
  searchQueryMaxLength: 100,
  ancestorsPerUser: 1000,
  eggsPerClutch: 200,
  incubationDays: 21,
} as const;

export const MAX_PAYLOAD_BYTES = 64 * 1024;

export const limitsSchema = z
  .object(Object.fromEntries(Object.entries(LIMITS).map(([name, value]) => [name, z.literal(value)])))
  .meta({ id: 'Limits' });
