import { z } from 'zod';
import { idSchema } from '../common/field.schemas.js';
import { pedigreeNodeSchema } from '../pedigrees/pedigrees.schemas.js';

export const MAX_LISTED_COMMON_ANCESTORS = 20;

export const pairingCheckQuerySchema = z
  .object({ sireId: idSchema, damId: idSchema })
  .refine(({ sireId, damId }) => sireId !== damId, {
    path: ['damId'],
    message: 'Expected an id other than sireId',
  });
export type PairingCheckQuery = z.infer<typeof pairingCheckQuerySchema>;

const commonAncestorSchema = z
  .object({
    node: pedigreeNodeSchema,
    generationsFromSire: z.int().describe('0 is the sire itself, 1 its parent, 2 its grandparent'),
    generationsFromDam: z.int(),
  })
  .meta({ id: 'CommonAncestor' });

const pairingSideSchema = z
  .object({
    node: pedigreeNodeSchema,
    generationsKnown: z.int().describe('The length of the longest line on record; 0 without parents'),
  })
  .meta({ id: 'PairingSide' });

const pairingVerdictSchema = z.enum(['related', 'no_common_ancestor', 'not_enough_records']).meta({
  id: 'PairingVerdict',
  description: 'not_enough_records: no common ancestor was found, and a side has no parent on record',
});
export type PairingVerdict = z.infer<typeof pairingVerdictSchema>;

export const pairingCheckSchema = z
  .object({
    verdict: pairingVerdictSchema,
    inbreedingCoefficient: z.number().min(0).max(1).describe("Wright's coefficient of the pair's offspring"),
    sire: pairingSideSchema,
    dam: pairingSideSchema,
    commonAncestors: z.array(commonAncestorSchema).max(MAX_LISTED_COMMON_ANCESTORS).describe('Nearest first'),
    commonAncestorCount: z.int(),
    hasPendingLinks: z.boolean().describe("Whether the result includes the caller's unconfirmed links"),
  })
  .meta({ id: 'PairingCheck' });
export type PairingCheckDto = z.infer<typeof pairingCheckSchema>;
