import { compact, groupBy, mapValues } from 'es-toolkit';
import type { ObjectLiteral } from 'typeorm';
import { PROVINCES } from '../catalog/provinces.js';
import type { DiscoverQuery } from './discover.schemas.js';

const PROVINCE_CODES_BY_REGION = mapValues(
  groupBy(PROVINCES, ({ region }) => region),
  (provinces) => provinces.map(({ code }) => code),
);

type DiscoverFilters = Omit<DiscoverQuery, 'cursor'>;

/** Returns the conditions on the `province` and `breed` of `alias`. `buildDiscoverFilter` has their parameters. */
export function listCatalogConditions(alias: string, { province, region, breed }: DiscoverFilters): string[] {
  return compact([
    province && `${alias}.province = :province`,
    region && `${alias}.province = ANY(:regionProvinces)`,
    breed && `${alias}.breed = :breed`,
  ]);
}

/** Returns a SQL condition for a `chicken` that is neither sold nor deceased and passes `filters`. */
export function buildDiscoverFilter(
  filters: DiscoverFilters,
): [condition: string, parameters: ObjectLiteral] {
  const { province, region, breed, sex, isOpenForBreeding } = filters;
  const conditions = compact([
    `chicken.flock_status = 'in_flock'`,
    ...listCatalogConditions('chicken', filters),
    sex && 'chicken.sex = :sex',
    isOpenForBreeding && 'chicken.is_open_for_breeding',
  ]);
  const regionProvinces = region && PROVINCE_CODES_BY_REGION[region];
  return [conditions.join(' AND '), { province, regionProvinces, breed, sex }];
}
