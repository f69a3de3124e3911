import { backdrop, dot, ground, leaf, line, oval, placed, shape } from './shapes';

const petal =
  shape('#ffffff', 'M0 0C-9-6-8-16 0-21C8-16 9-6 0 0Z') +
  shape('#e2ece6', 'M0 0C2-7 2-14 0-21C8-16 9-6 0 0Z');
const blossom =
  [0, 72, 144, 216, 288].map((turn) => placed(petal, 0, 0, turn)).join('') +
  dot('#fde68a', 0, 0, 4.4) +
  dot('#f59e0b', 0, 0, 2.2);
const bud = shape('#fbcfe8', 'M0 0C-4-4-3-9 0-12C3-9 4-4 0 0Z');
const jasmineLeaf = leaf('#4ade80', '#22a855', 10);

export const jasmine = [
  backdrop('#0f5c52'),
  line('#86efac', 2, 'M44 86C47 74 46 60 41 42M46 74C52 70 60 66 66 60M43 50C52 42 62 34 68 26'),
  placed(jasmineLeaf, 45, 80, -68),
  placed(jasmineLeaf, 46, 81, 78, 0.85),
  placed(jasmineLeaf, 34, 50, -112, 1),
  placed(jasmineLeaf, 58, 42, 82, 1.05),
  placed(jasmineLeaf, 44, 32, 22, 0.95),
  placed(bud, 67, 27, 38),
  placed(blossom, 37, 39, -12, 1.08),
  placed(blossom, 66, 60, 22, 0.72),
];

const oliveLeaf = leaf('#7fa650', '#4d7c2f', 6.5);
const fruit = (fill: string): string =>
  line('#6b4423', 1.4, 'M0 0V6') +
  oval(fill, 0, 12, 5.2, 6.8) +
  line('#ffffff99', 1.3, 'M-2.6 11Q-2.4 8.8-1 8');

export const olive = [
  backdrop('#eef4d0'),
  dot('#dfeab0', 48, 48, 34),
  placed(oliveLeaf, 29, 66, -38),
  placed(oliveLeaf, 37, 55, -28, 1.12),
  placed(oliveLeaf, 47, 44, -14, 1.12),
  placed(oliveLeaf, 57, 36, 4, 0.95),
  placed(oliveLeaf, 63, 32, 52, 0.9),
  placed(oliveLeaf, 57, 37, 98, 1.1),
  placed(oliveLeaf, 48, 44, 112, 1.2),
  placed(oliveLeaf, 28, 68, 116, 1.05),
  line('#6b4423', 2.8, 'M21 78C31 60 45 43 64 31'),
  placed(fruit('#3b2352'), 48, 45, -26, 1.15),
  placed(fruit('#9aa82c'), 40, 53, -16, 1.1),
];

const frond = (fill: string): string =>
  shape(fill, 'M0 0C6-11 21-13 31 1L26-1 25 2 21-2 19 1 16-3 13 1 11-3 8 1 6-2Z');
const crownHalf =
  placed(frond('#166534'), 0, 0, 30, 0.88) +
  placed(frond('#15803d'), 0, 0, -4) +
  placed(frond('#22a04f'), 0, 0, -42, 0.88);
const dateBunch = [
  [0, 0],
  [-2.6, 3],
  [2.4, 3.2],
  [-1.6, 6.6],
  [2, 7],
  [0, 10],
]
  .map(([x = 0, y = 0], index) => oval(index % 2 ? '#7c2d12' : '#c2410c', x, y, 2, 2.7))
  .join('');

export const palm = [
  backdrop('#fed7aa'),
  dot('#fff3d6', 68, 62, 14),
  ground('#f2b05e', 71, -8),
  ground('#dd8a34', 80, 7),
  shape('#8a5326', 'M45.5 34H50.5C50 50 50.5 66 53 82Q48 84.5 42 82C44.5 66 45 50 45.5 34Z'),
  line(
    '#5f3514',
    1.1,
    'M45.5 52L48 54 50.4 52M45 59L48 61 50.8 59M44.4 66L47.8 68 51.2 66M43.6 73L47.6 75 51.8 73',
  ),
  placed(dateBunch, 42, 39, 14),
  placed(dateBunch, 54, 39, -14),
  placed(`${crownHalf}<g transform="scale(-1 1)">${crownHalf}</g>`, 48, 35),
  placed(leaf('#22a04f', '#15803d', 5), 48, 36, 0, 1.05),
];
