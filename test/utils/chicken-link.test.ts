import { parseChickenPath } from '@/utils/chicken-link';

const PATH = '/chicken/0b1f6c1e-52a7-4c0e-9d55-3f1c2a7be901';

it.each([
  `kaingam:/${PATH}`,
  `kaingam:/${PATH}/`,
  `kaingam:/${PATH}?fbclid=1`,
  `exp://localhost:8081/--${PATH}`,
])('returns the route of %s', (url) => expect(parseChickenPath(url)).toBe(PATH));

it.each([null, 'kaingam://', 'kaingam://chicken/new', `kaingam:/${PATH}/edit`])(
  'returns undefined for %s',
  (url) => expect(parseChickenPath(url)).toBeUndefined(),
);
