import { z } from 'zod';
import { flockStatusSchema, sexSchema } from '../chickens/chickens.schemas.js';
import { nameOrBandNumberQuerySchema } from '../chickens/name-or-band-number-search.js';
import { dateSchema, idSchema, timestampSchema } from '../common/field.schemas.js';
import { createCursorSchema, createPageSchema } from '../common/pagination.js';
import { mediaSchema } from '../media/media.schemas.js';
import { userSummarySchema } from '../users/users.schemas.js';
import { PARENT_SEXES } from './ancestor.entity.js';

export const parentSexSchema = z.enum(PARENT_SEXES).meta({ id: 'ParentSex' });

const namedNodeSchema = z.object({
  id: idSchema,
  name: z.string(),
  sex: sexSchema,
  bandNumber: z.string().nullable(),
  owner: userSummarySchema,
});

const pedigreeChickenSchema = namedNodeSchema
  .extend({
    kind: z.literal('chicken'),
    breed: z.string(),
    breedOther: z.string().nullable(),
    hatchDate: dateSchema,
    flockStatus: flockStatusSchema,
    cover: mediaSchema.nullable(),
    isDeleted: z
      .boolean()
      .describe('A deleted chicken has no page to open, and only its owner sees its name'),
  })
  .meta({ id: 'PedigreeChicken' });
export type PedigreeChickenDto = z.infer<typeof pedigreeChickenSchema>;

export const ancestorSchema = namedNodeSchema
  .extend({ kind: z.literal('ancestor') })
  .meta({ id: 'Ancestor', description: 'A name-only ancestor, which is unverified' });
export type AncestorDto = z.infer<typeof ancestorSchema>;

const unnamedNodeSchema = z
  .object({ kind: z.literal('unnamed') })
  .meta({ id: 'UnnamedNode', description: 'A chicken or ancestor that the caller may not see' });

export const pedigreeNodeSchema = z
  .discriminatedUnion('kind', [pedigreeChickenSchema, ancestorSchema, unnamedNodeSchema])
  .meta({ id: 'PedigreeNode' });
export type PedigreeNodeDto = z.infer<typeof pedigreeNodeSchema>;

export interface PedigreeDto {
  node: PedigreeNodeDto;
  isPending: boolean;
  sire: PedigreeDto | null;
  dam: PedigreeDto | null;
}

export const pedigreeSchema: z.ZodType<PedigreeDto> = z
  .object({
    node: pedigreeNodeSchema,
    isPending: z.boolean().describe("Whether the link to this node waits for its owner's confirmation"),
    sire: z.lazy(() => pedigreeSchema.nullable()),
    dam: z.lazy(() => pedigreeSchema.nullable()),
  })
  .meta({ id: 'Pedigree', description: 'A node with its ancestors. A parent that is not on record is null' });

export const setParentsRequestSchema = z
  .object({ sireId: idSchema.nullish(), damId: idSchema.nullish() })
  .meta({
    id: 'SetParentsRequest',
    description: 'Ids of parent candidates. An omitted field keeps its value; null clears it',
  });
export type SetParentsRequest = z.infer<typeof setParentsRequestSchema>;

export const nodeFiltersSchema = z.object({
  sex: parentSexSchema.optional(),
  query: nameOrBandNumberQuerySchema,
});
export type NodeFilters = z.infer<typeof nodeFiltersSchema>;

export const parentCandidatesQuerySchema = nodeFiltersSchema.extend({
  cursor: createCursorSchema(z.tuple([z.boolean(), timestampSchema.endsWith('Z'), idSchema])),
});
export type ParentCandidatesQuery = z.infer<typeof parentCandidatesQuerySchema>;

const parentCandidateSchema = z
  .discriminatedUnion('kind', [pedigreeChickenSchema, ancestorSchema])
  .meta({ id: 'ParentCandidate' });
export type NamedNodeDto = z.infer<typeof parentCandidateSchema>;

export const parentCandidatePageSchema = createPageSchema('ParentCandidatePage', parentCandidateSchema);
