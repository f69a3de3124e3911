import { buildWeb, installPackages } from './lib/setup.mjs';

await installPackages();
await buildWeb();
