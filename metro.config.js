const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// On two cores, Metro's default is one worker.
config.maxWorkers = Math.max(config.maxWorkers, 2);

const serverDirectoryPattern = path.join(__dirname, 'server', path.sep).replace(/[^\w]/g, '\\$&');
config.resolver.blockList = [config.resolver.blockList, new RegExp(`^${serverDirectoryPattern}`)].flat();

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: 'tailwind.config.ts',
  inlineRem: 16,
});
