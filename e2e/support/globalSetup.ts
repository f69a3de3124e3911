import { buildLocalCommand } from '../../scripts/lib/command.mjs';

export default async function setUp() {
  await buildLocalCommand();
}
