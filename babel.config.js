module.exports = {
  presets: [
    // zustand/middleware uses import.meta.
    ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
    'nativewind/babel',
  ],
};
