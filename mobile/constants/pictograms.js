// The four movements, drawn on a grid of 48. `solids` are filled, with a hole where two overlap.
// `trunk`, `limbs` and `lines` are strokes, from thick to thin.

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
    solids:
      disc(21.5, 10, 4.5) + disc(38.5, 38.5, 6.5) + disc(38.5, 38.5, 2.2) + block(32, 1.5, 12, 4.5),
    trunk: 'M16.5 18 7.5 27.5',
    limbs: 'M7 28.5 15.5 35.5 10 44.5M17 18 23.5 25.5 30 21',
    lines: 'M30.3 20.5 34.5 4M41 4V33M29 45.5H46',
  },
  'floor-press': {
    solids: disc(5.5, 34.5, 4.5) + block(7.5, 6, 5, 13) + block(20.5, 6, 5, 13),
    trunk: 'M16.5 35.5H27.5',
    limbs: 'M16.5 35V12.500M29 36 37.5 24.5 44 37',
    lines: 'M6 12.500H27M2 42.5H46',
  },
  'barbell-deadlift': {
    solids: disc(24, 6.5, 4.5) + block(3, 24, 5.5, 18) + block(39.5, 24, 5.5, 18),
    trunk: 'M24 16.5V25',
    limbs: 'M13 32.5 16.5 15.250H31.500L35 32.5M22.75 25.5 19 44.5M25.25 25.5 29 44.5',
    lines: 'M1.2 33H46.8',
  },
  'goblet-squat': {
    solids: disc(20.5, 6, 4.5) + block(27.5, 8, 11, 4.5) + block(27.5, 22.5, 11, 4.5),
    trunk: 'M18 16 12.5 32',
    limbs: 'M12.5 33.250H30L22 44.5H29M18.5 16 22.5 22 33 16.5',
    lines: 'M33 10V24',
  },
};
