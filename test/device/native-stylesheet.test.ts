import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

const css = execFileSync(
  process.execPath,
  ['node_modules/tailwindcss/lib/cli.js', '--input', 'global.css', '--no-autoprefixer'],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
    encoding: 'utf8',
  },
);
// Tailwind also reads words in comments, such as "fixed" and "block", as class names.
const classRules = Object.entries(cssToReactNativeRuntime(css).rules).filter(([className]) =>
  className.includes('-'),
);

const findClassNames = (isMatch) =>
  classRules.filter(([, rule]) => isMatch(rule)).map(([className]) => className);

it('compiles every class to a React Native style', () => {
  expect(findClassNames((rule) => !rule.warnings)).toContain('bg-surface');
  expect(findClassNames((rule) => rule.warnings)).toEqual([]);
});

it('has no class that remounts its component when added after the first render', () => {
  expect(findClassNames((rule) => rule.variables || rule.animation || rule.container)).toEqual([]);
});
