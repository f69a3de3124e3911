import { backdrop, dot, ground, leaf, line, mirrored, oval, placed, shape, star } from './shapes';

const almond = (fill: string): string =>
  shape(fill, 'M0-6C5-1 4.5 5 0 5S-5-1 0-6Z') + line('#00000033', 0.7, 'M-1-1.5V2.5M1.2-1V2.5');

export const tea = [
  backdrop('#155e75'),
  line('#cffafe', 2, 'M40 25C36 21 43 18 40 13M49 23C45 18 52 15 49 9M58 25C54 21 61 18 58 14'),
  oval('#b7791f', 48, 77, 30, 8),
  oval('#f2c14e', 48, 75, 30, 7.5),
  oval('#d9a036', 48, 75, 19, 4.2),
  shape('#d5f1f7', 'M30 32H66L61 73Q48 79 35 73Z'),
  shape('#9a2f10', 'M33 41H63L59.3 70Q48 74.5 36.7 70Z'),
  shape('#c2490f', 'M33 41H46V72.2Q41 71.8 36.7 70Z'),
  line(
    '#f2c14e',
    1.3,
    'M35 57L39.3 53.5 43.6 57 48 53.5 52.4 57 56.7 53.5 61 57M35.5 61Q48 64 60.5 61',
  ),
  shape('#fbe7c6', 'M31.6 33H64.4L63 44Q59 48 55.5 45Q52 49 48 46Q44 49 40.5 45Q37 48 33 44Z'),
  oval('#f2c14e', 48, 32, 18.4, 4.6),
  oval('#fff7e6', 48, 32, 16.6, 3.4),
  placed(leaf('#4ade80', '#16a34a', 11), 60, 33, 52, 0.62),
  placed(almond('#d99a5b'), 42, 31.5, -68, 0.8),
  placed(almond('#c9833f'), 51, 32, 74, 0.8),
  placed(almond('#a85a22'), 25, 73, -52, 1.1),
  placed(almond('#a85a22'), 70, 74, 62, 1.1),
];

// The red triangles are those painted on the white walls of Ghadames's houses.
export const lantern = [
  backdrop('#26215c'),
  dot('#433471', 48, 53, 35),
  dot('#7a5172', 48, 53, 26),
  placed(star('#fde68a'), 19, 33),
  placed(star('#fde68a'), 75, 24, 0, 0.8),
  placed(star('#fde68a'), 81, 62, 0, 0.6),
  line('#e0a53a', 1.6, 'M48 1V11M48 11A3.2 3.2 0 1 0 48.1 11'),
  shape('#e0a53a', 'M48 17C50 23 61 24 62 35H34C35 24 46 23 48 17Z'),
  shape('#b97a1e', 'M48 17C50 23 61 24 62 35H52C53 28 50 23 48 17Z'),
  mirrored(dot('#fff3c4', 41.5, 31, 1.1)) + dot('#fff3c4', 48, 28, 1.3),
  shape('#fbbf24', 'M31 38H65L61 72H35Z'),
  shape('#fff1b8', 'M39 38H57L55.5 72H40.5Z'),
  shape('#f97316', 'M48 48C55 56 53.5 62 48 62S41 56 48 48Z'),
  shape('#ffffff', 'M48 55C51 58.5 50.3 61 48 61S45 58.5 48 55Z'),
  mirrored(
    shape(
      '#c81e1e',
      'M31 38H39L35.5 46ZM39 38H48L43.5 46ZM35 72H40.5L37.3 65ZM40.5 72H48L44.2 65Z',
    ),
  ),
  mirrored(line('#b97a1e', 1.6, 'M31 38L35 72M39 38L40.5 72')),
  line('#e0a53a', 4, 'M30.5 36.5H65.5M34 73H62'),
  shape('#b97a1e', 'M40 75H56L60 82H36Z'),
  line('#e0a53a', 2.6, 'M35 82.5H61'),
];

export const parcel = [
  backdrop('#ede4ff'),
  placed(star('#f59e0b'), 19, 32),
  placed(star('#f59e0b'), 78, 28, 0, 0.8),
  oval('#d5c6f7', 48, 77, 27, 4),
  shape('#7c3aed', 'M27 46H69V73Q69 77 65 77H31Q27 77 27 73Z'),
  shape('#5b21b6', 'M27 46H69V52H27Z'),
  shape('#8b5cf6', 'M26 36H70Q73 36 73 39V49H23V39Q23 36 26 36Z'),
  shape('#fbbf24', 'M43.5 36H52.5V77H43.5Z'),
  mirrored(line('#f59e0b', 4, 'M47 35C43 22 32 20 32 28C32 33 40 35 47 35')),
  dot('#fbbf24', 48, 35, 4.2),
];

const CAMEL_HIDE = '#a8622a';

export const camel = [
  backdrop('#ffe3b0'),
  dot('#fff8e6', 33, 27, 12),
  ground('#f5bf6e', 67, 9),
  ground('#e39b45', 77, -5),
  line('#7d441a', 2.8, 'M32 54L35 67 34 79H36.5M51 55L50 68 47 79H49.5'),
  line(CAMEL_HIDE, 3, 'M26 54L23.5 68 24 81H27M55 55L58 68 59 81H62'),
  line('#7d441a', 1.6, 'M22.5 46Q18 51 18.5 59'),
  shape(
    CAMEL_HIDE,
    'M21.5 49C22 42 28 41 31 37C34 30 43 29 47 36C50 41 54 43 59 44C64 45 66 40 66 33C66 28 67 26 68.5 25L68 21.5 71.5 24C75 23.5 78 26 82 27.5Q84 30.5 81 32L74 32.5C73 43 71 53 60 55L58.5 64H55L51 57.5Q41 60 32 55.5L26 65H22.5Q23 56 21.5 49Z',
  ),
  shape('#b91c1c', 'M31 37C34 30 43 29 47 36L48.5 38 48 50H30.5Z'),
  line('#fef3c7', 1.2, 'M32 43L35 40.5 38 43 41 40.5 44 43 47 40.5'),
  line('#0f766e', 2.2, 'M31.6 47.5H47'),
  line('#fbbf24', 1.4, 'M32 51V53.5M37 51V53.5M42 51V53.5M47 51V53.5'),
  line('#b91c1c', 1, 'M78 26.5L77 32Q66 49 48 39'),
  dot('#2b1608', 73.5, 27.2, 1),
];
