import { backdrop, dot, ground, leaf, line, mirrored, placed, shape } from './shapes';

const cloud = line('#ffffff', 4, 'M0 0H12M4-3H8');
const gull = line('#ffffff', 1.2, 'M0 0Q2.5-2.5 5 .5Q7.5-2.5 10 0');

// The Arch of Septimius Severus, known by the two pointed halves of its broken pediment.
export const arch = [
  backdrop('#8fd3f4'),
  placed(cloud, 55, 14),
  placed(cloud, 6, 46, 0, 0.8),
  ground('#1d84b5', 63),
  ground('#e9cf9a', 73),
  shape('#e3b873', 'M24 24H72V77H58V55A10 10 0 0 0 38 55V77H24Z'),
  shape('#a97838', 'M38 77V55A10 10 0 0 1 54 47A10 10 0 0 0 41.5 56V75Z'),
  line('#f8e2b0', 2.2, 'M36.8 55A11.2 11.2 0 0 1 59.2 55'),
  shape('#c99850', 'M28 26.5H68V32H28Z'),
  line(
    '#f8e2b0',
    1.3,
    'M36 28.5V30.5M40 28.5V30.5M44 28.5V30.5M48 28.5V30.5M52 28.5V30.5M56 28.5V30.5M60 28.5V30.5',
  ),
  line('#f8e2b0', 3, 'M23 23H73M23 39H73'),
  mirrored(
    shape('#b98742', 'M31 41H34V70H31Z') +
      shape('#fdf0cf', 'M27 44H31.5V69H27ZM25 40.5H33.5L32 44.5H26.5ZM23 37.5L34.5 27.5V37.5Z') +
      shape('#f3d596', 'M24 69H34.5V77H24Z'),
  ),
  line('#c99850', 2.6, 'M21 78H75'),
  line('#d9b878', 1.8, 'M32 84H64M40 89H56'),
];

const merlons = (x: number, y: number, count: number): string =>
  Array.from({ length: count }, (_, index) => `M${x + index * 6} ${y}h3.6v4h-3.6Z`).join('');
const archway = (x: number, y: number): string => `M${x} ${y}v-5a2.3 2.3 0 0 1 4.6 0v5Z`;
const palmCrown = [-110, -65, -20, 25, 70, 112]
  .map((turn) => placed(leaf('#22a04f', '#15803d', 6), 0, 0, turn, 0.42))
  .join('');

// Tripoli's Red Castle from the harbour, with the tall arches on its bastion.
export const castle = [
  backdrop('#ffd9b8'),
  dot('#fff4dc', 66, 28, 11),
  placed(gull, 17, 25),
  ground('#16789e', 69),
  shape('#a93a24', `M44 46H80L83 70H44Z${merlons(52, 42.5, 5)}`),
  shape('#cf5a3a', `M19 42H50L54 70H14Z`),
  shape('#b8462c', 'M43 42H50L54 70H45Z'),
  shape('#e07650', `M21 31H48.6V42H21Z${merlons(21, 27.5, 5)}`),
  shape('#fff1dc', [23.5, 29.5, 35.5, 41.5].map((x) => archway(x, 40.5)).join('')),
  line('#f6c9a0', 1.6, 'M18.5 42.5H50.5M52 51H80'),
  shape('#5c1a10', `M27 70V60A5 5 0 0 1 37 60V70Z${archway(57, 62)}${archway(65, 62)}`),
  line('#e88a66', 1, 'M21 49H26M35 50H40M18.5 61H23M39 58H42'),
  line('#5c1a10', 1, 'M34.8 28V13'),
  shape('#e70013', 'M35.3 13H47V15H35.3Z') +
    shape('#111111', 'M35.3 15H47V19H35.3Z') +
    shape('#239e46', 'M35.3 19H47V21H35.3Z'),
  dot('#ffffff', 40.6, 17, 1.4) + dot('#111111', 41.2, 17, 1.15) + dot('#ffffff', 42.4, 17, 0.55),
  line('#6b4423', 1.8, 'M79 69Q80 61 78.5 54'),
  placed(palmCrown, 78.5, 54),
  line('#f3d9ad', 2.6, 'M9 70H87'),
  line('#7fd0e8', 1.5, 'M22 77H36M46 77H54M62 78H73M32 84H46M54 85H64M43 90H52'),
];
