const { transformSync } = require('esbuild');

const LOADERS = { ts: 'ts', tsx: 'tsx' };

/** Turns a library's TypeScript or ES modules into CommonJS, many times faster than Babel. */
exports.process = (source, path) =>
  transformSync(source, {
    loader: LOADERS[path.split('.').pop()] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    // As in React Native's Babel preset, a field with no value does not overwrite an inherited one.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
