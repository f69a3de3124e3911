// A phone needs each animation's source text, to run it on another thread. A browser does not.
const WEB_WORKLETS = ['react-native-worklets/plugin', { omitNativeOnlyData: true }];

module.exports = (api) => ({
  presets: [['babel-preset-expo', { web: { worklets: false } }]],
  plugins: api.caller((caller) => caller?.platform === 'web') ? [WEB_WORKLETS] : [],
});
