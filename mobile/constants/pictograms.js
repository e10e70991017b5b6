// The four movements, drawn on a grid of 48. `body` is the athlete's limbs, `trunk` the thicker
// line from shoulder to hip, `cords` thin lines, and `weights` filled shapes.

const disc = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`;

const block = (x, y, width, height, corner = 1.5) => {
  const turn = (dx, dy) => `a${corner} ${corner} 0 0 1 ${dx * corner} ${dy * corner}`;
  const [across, down] = [width - 2 * corner, height - 2 * corner];
  return `M${x + corner} ${y}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
};

export const PICTOGRAM_GRID = 48;

export const PICTOGRAMS = {
  'ski-erg': {
    solids: disc(23.5, 9.5, 4.5) + disc(39.5, 37.5, 6.5) + block(33, 1, 12, 4.5),
    trunk: 'M18 17 8.500 27',
    limbs: 'M8.5 27 17 34.500 11 44.500M18 17 24.500 24.500 31 20',
    lines: 'M31 20 35.500 4M42 4V36M28 45.500H46',
  },
  'floor-press': {
    solids: disc(5.5, 35, 4.5) + block(7, 6, 5, 14) + block(21, 6, 5, 14),
    trunk: 'M16.500 36.500H28',
    limbs: 'M16.500 36V13M28 37 37.500 25 44 38',
    lines: 'M5.500 13H27.500M2 43.500H46',
  },
  'barbell-deadlift': {
    solids: disc(24, 7, 4.5) + block(3, 23, 5.5, 18) + block(39.5, 23, 5.5, 18),
    trunk: 'M24 17V25M19.500 17H28.500',
    limbs:
      'M17.500 16.500 13.500 32M30.500 16.500 34.500 32M23 26 19.500 36V44.500M25 26 28.500 36V44.500',
    lines: 'M1.200 32H46.800',
  },
  'goblet-squat': {
    solids: disc(21, 6, 4.5) + block(29, 7.5, 12, 4.5) + block(29, 20, 12, 4.5),
    trunk: 'M18 15.500 11.500 32',
    limbs: 'M11.500 33 29 32.500 21 44.500H28M18 15.500 24 23 34 16',
    lines: 'M35 9V22',
  },
};
