import { prepareScripture } from './lib/scripture.mjs';
import { fail } from './lib/shell.mjs';

await prepareScripture().catch((error) => fail(error.message));
