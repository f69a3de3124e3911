const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');

// Here, so that every way of bundling the app gets the scripture, or fails a release without it.
execFileSync(process.execPath, [require.resolve('../../scripts/scripture.mjs')], {
  stdio: 'inherit',
});

module.exports = getDefaultConfig(__dirname);
