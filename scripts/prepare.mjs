// npm runs `prepare` after an install in the checkout, and also before it packs the folder, for
// `npm pack` or for an install from git, which runs no `prepack`. Only packing builds anything.
import { buildCommand } from './lib/command.mjs';
import { buildWeb, installPackages, noteInstall } from './lib/setup.mjs';
import { announce, fail } from './lib/shell.mjs';

const {
  // npm sets this for a package that it is fetching, and not for the project that it is run in.
  npm_package_resolved: source,
  _PACOTE_NO_PREPARE_: gitUrl,
  npm_config_global: isGlobal,
  npm_config_install_links: copiesFolders,
} = process.env;

// npm would link the command to its temporary clone, delete the clone, and report success.
if (gitUrl && isGlobal === 'true' && copiesFolders !== 'true') {
  fail('A global install from git needs one more flag: npm install -g --install-links URL');
}

if (source) {
  await installPackages();
  await buildWeb();
  announce('Building the lcs command');
  await buildCommand();
} else {
  await noteInstall();
}
