/** The coefficients of familiar pairings, in ascending order. */
export const REFERENCE_PAIRINGS = [
  { name: 'firstCousins', coefficient: 0.0625 },
  { name: 'halfSiblings', coefficient: 0.125 },
  { name: 'fullSiblings', coefficient: 0.25 },
] as const;

type InbreedingLevel = (typeof REFERENCE_PAIRINGS)[number]['name'] | 'distant';

/** Returns the closest of the reference pairings that `coefficient` reaches. */
export function getInbreedingLevel(coefficient: number): InbreedingLevel {
  return REFERENCE_PAIRINGS.filter((pairing) => coefficient >= pairing.coefficient).at(-1)?.name ?? 'distant';
}

/** A coefficient above zero never reads as 0%. */
export function formatCoefficient(coefficient: number): string {
  const percent = Number((coefficient * 100).toFixed(2));
  return percent === 0 && coefficient > 0 ? '<0.01%' : `${percent}%`;
}
