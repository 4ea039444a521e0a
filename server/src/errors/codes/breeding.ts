export const BREEDING_ERRORS = {
  pedigree_cycle: 400,
  parent_wrong_sex: 400,
  parent_hatched_after_offspring: 400,
} as const;
