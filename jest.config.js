const { availableParallelism } = require('node:os');

// Neither UTC nor Bangkok, so that code which depends on the phone's time zone fails.
process.env.TZ = 'America/Chicago';

// The bottom sheet's worklets exist only after Babel has transformed it, as Metro does.
const transformIgnorePatterns = require('jest-expo/jest-preset').transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', '(?!(@gorhom|'),
);

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transformIgnorePatterns,
    moduleNameMapper: {
      // Metro's entry. The worklets of the CommonJS build capture, and so load, every export of react-native.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // Jest's default leaves one core idle, which doubles the time on two.
  maxWorkers: Math.min(availableParallelism(), 4),
  // With an empty cache, the first test of a file also transforms the whole app.
  testTimeout: 240_000,
};
