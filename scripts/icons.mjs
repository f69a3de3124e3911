// Draws the icons and splash pictures from the emblem and the palette. Commit what it writes.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PALETTES } from '@lcs/client/tokens';
import { createElement as element } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';
import { EMBLEM } from '../apps/mobile/src/screens/auth/emblemShape.ts';
import { ROOT } from './lib/shell.mjs';

const FOLDER = join(ROOT, 'apps/mobile/assets/brand');
const { side, corner, arch, lamp } = EMBLEM;
const { light, dark } = PALETTES;

const tile = ({ accentFill, onAccent }) => ({
  ground: accentFill,
  ink: onAccent,
  rounding: corner,
});

// `scale` is the emblem's share of the picture.
const PICTURES = {
  // iOS rounds the corners itself.
  icon: { ...tile(light), pixels: 1024, rounding: 0 },
  // A launcher shows the middle two thirds of an adaptive icon.
  adaptive: { ink: light.onAccent, pixels: 1024, scale: 2 / 3 },
  // Android keeps only the outline of a status bar icon.
  notification: { ink: 'white', pixels: 96, scale: 1.3 },
  splash: { ...tile(light), pixels: 512 },
  splashDark: { ...tile(dark), pixels: 512 },
  favicon: { ...tile(light), pixels: 48 },
};

function draw({ pixels, ink, ground = 'none', rounding = 0, scale = 1 }) {
  const view = side / scale;
  const start = (side - view) / 2;
  return renderToStaticMarkup(
    element(
      'svg',
      { width: pixels, height: pixels, viewBox: `${start} ${start} ${view} ${view}` },
      element('rect', { width: side, height: side, rx: rounding, fill: ground }),
      element('path', { ...arch, stroke: ink }),
      element('circle', { ...lamp, fill: ink }),
    ),
  );
}

mkdirSync(FOLDER, { recursive: true });
for (const [name, picture] of Object.entries(PICTURES)) {
  await sharp(Buffer.from(draw(picture)))
    .png({ compressionLevel: 9 })
    .toFile(join(FOLDER, `${name}.png`));
}
// The app's config cannot import the palette, which is TypeScript in another package.
const colors = { accent: light.accentFill, page: light.page, darkPage: dark.page };
writeFileSync(join(FOLDER, 'colors.json'), `${JSON.stringify(colors, null, 2)}\n`);
