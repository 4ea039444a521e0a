import { formatCoefficient, getInbreedingLevel } from '@/utils/inbreeding';

it.each([
  [0, '0%'],
  [2 ** -20, '<0.01%'],
  [0.03125, '3.13%'],
  [0.125, '12.5%'],
  [0.25, '25%'],
])('formats the coefficient %d as %s', (coefficient, expected) => {
  expect(formatCoefficient(coefficient)).toBe(expected);
});

it.each([
  [0.03125, 'distant'],
  [0.0625, 'firstCousins'],
  [0.1875, 'halfSiblings'],
  [0.25, 'fullSiblings'],
  [0.375, 'fullSiblings'],
])('gives the coefficient %d the level %s', (coefficient, expected) => {
  expect(getInbreedingLevel(coefficient)).toBe(expected);
});
