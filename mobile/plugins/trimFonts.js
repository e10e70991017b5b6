const { createHash } = require('node:crypto');
const {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} = require('node:fs');
const { basename, dirname, join } = require('node:path');
const subsetFont = require('subset-font');

const MOBILE = join(__dirname, '..');
const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';
const ICON_FONT = require.resolve(`${ICON_PACKAGE}/fonts/MaterialDesignIcons.ttf`);
const ICON_MAP = require.resolve(`${ICON_PACKAGE}/glyphmaps/MaterialDesignIcons.json`);

const TEXT_FONTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((weight) =>
  require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
);

const APP_SOURCES = [
  'app',
  'components',
  'constants',
  'context',
  'data',
  'services',
  'utils',
  '../rules',
].map((folder) => join(MOBILE, folder));
const PAPER_SOURCES = [
  join(dirname(require.resolve('react-native-paper/package.json')), 'lib/module/components'),
];

// Latin with its accents, Vietnamese, punctuation and currencies. The system draws other scripts.
const LATIN_RANGES = [
  [0x20, 0x17f],
  [0x1a0, 0x1b0],
  [0x218, 0x21b],
  [0x300, 0x323],
  [0x1ea0, 0x1ef9],
  [0x2000, 0x206f],
  [0x20ac, 0x20ac],
];

// What text is shaped with by default, and the even-width figures that the theme asks for.
const TEXT_FEATURES = ['calt', 'ccmp', 'kern', 'liga', 'locl', 'mark', 'mkmk', 'tnum'];
const LICENCE_NAME_IDS = [13, 14];

const textOf = (folders) =>
  folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .filter((path) => /(?<!\.test)\.jsx?$/.test(path))
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');

/** Every icon whose name is in quotes anywhere in the source. Extra ones cost a few bytes. */
const iconsNamedIn = (source) => {
  const quoted = new Set(source.match(/(?<=['"`])[a-z0-9-]+(?=['"`])/g));
  const icons = Object.entries(JSON.parse(readFileSync(ICON_MAP, 'utf8')));
  return Object.fromEntries(icons.filter(([name]) => quoted.has(name)));
};

const lettersFor = (source) => {
  const latin = LATIN_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
  );
  return [...new Set([...latin, ...source])].sort().join('');
};

const subset = (path, text, keepFeatures) =>
  subsetFont(readFileSync(path), text, {
    targetFormat: 'sfnt',
    keepFeatures,
    preserveNameIds: LICENCE_NAME_IDS,
  });

/**
 * Writes the fonts and the icon map, cut down to what the app draws, into `folder`. Gives a map
 * from each original's path to its copy's.
 */
exports.trimFonts = async (folder) => {
  const source = textOf(APP_SOURCES);
  const letters = lettersFor(source);
  const icons = iconsNamedIn(source + textOf(PAPER_SOURCES));

  const makers = new Map([
    [ICON_MAP, () => JSON.stringify(icons)],
    [ICON_FONT, () => subset(ICON_FONT, String.fromCodePoint(...Object.values(icons)), [])],
    ...TEXT_FONTS.map((path) => [path, () => subset(path, letters, TEXT_FEATURES)]),
  ]);
  const copies = new Map([...makers.keys()].map((path) => [path, join(folder, basename(path))]));

  const hash = createHash('sha256').update(JSON.stringify([letters, icons]));
  for (const path of [__filename, ...makers.keys()]) hash.update(readFileSync(path));
  const stamp = join(folder, `${hash.digest('hex')}.stamp`);
  if ([stamp, ...copies.values()].every(existsSync)) return copies;

  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  for (const [path, make] of makers) writeFileSync(copies.get(path), await make());
  writeFileSync(stamp, '');
  return copies;
};
