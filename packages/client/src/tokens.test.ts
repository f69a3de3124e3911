import { expect, it } from 'vitest';
import { PALETTES } from './tokens';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);
const washed = (hue, ground) =>
  channels(ground).map((value, i) => value * 0.88 + channels(hue)[i] * 0.12);
const luminance = (rgb) =>
  rgb.reduce(
    (sum, c, i) =>
      sum + [0.2126, 0.7152, 0.0722][i] * (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4),
    0,
  );
const contrast = (...pair) => {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
};

it.each(Object.entries(PALETTES))('keeps text at 4.5:1 in the %s theme', (_scheme, palette) => {
  const { page, card, raised, strong, body, muted, tones } = palette;
  const pairs = [
    [palette.onAccent, channels(palette.accentFill)],
    [palette.onDanger, channels(palette.dangerFill)],
    ...[strong, body, muted].flatMap((text) =>
      [page, card, raised].map((ground) => [text, channels(ground)]),
    ),
    ...Object.values(tones).flatMap((hue) =>
      [page, card].map((ground) => [hue, washed(hue, ground)]),
    ),
  ];
  expect(pairs.filter(([text, ground]) => contrast(channels(text), ground) < 4.5)).toEqual([]);
});
