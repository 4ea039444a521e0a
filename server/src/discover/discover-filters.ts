import { PROVINCES } from '../catalog/provinces.js';
import type { ChickenQuery } from '../chickens/chickens.queries.js';
import type { DiscoverQuery } from './discover.schemas.js';

/** Narrows `query` to the chickens that are neither sold nor deceased and pass the filters. */
export function applyDiscoverFilters(
  query: ChickenQuery,
  { province, region, breed, sex, isOpenForBreeding }: Omit<DiscoverQuery, 'cursor'>,
): ChickenQuery {
  query.andWhere(`chicken.flockStatus = 'in_flock'`);
  if (province) query.andWhere('chicken.province = :province', { province });
  if (region) {
    const regionProvinces = PROVINCES.filter((entry) => entry.region === region).map((entry) => entry.code);
    query.andWhere('chicken.province = ANY(:regionProvinces)', { regionProvinces });
  }
  if (breed) query.andWhere('chicken.breed = :breed', { breed });
  if (sex) query.andWhere('chicken.sex = :sex', { sex });
  if (isOpenForBreeding) query.andWhere('chicken.isOpenForBreeding');
  return query;
}
