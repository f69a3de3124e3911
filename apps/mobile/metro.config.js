const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');

// Here, so that every way of bundling the app gets the scripture, or fails a release without it.
execFileSync(process.execPath, [require.resolve('../../scripts/scripture.mjs')], {
  stdio: 'inherit',
});

const config = getDefaultConfig(__dirname);
// Escaped, each Arabic letter would take six bytes in place of two.
config.transformer.minifierConfig.output.ascii_only = false;

module.exports = config;
