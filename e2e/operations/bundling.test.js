// What a release leaves out, and the guards that keep anything needed from going with it.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import subsetFont from 'subset-font';
import { trimFonts } from '../../mobile/plugins/trimFonts.js';
import { ROOT } from '../../scripts/tools.js';
import { scratchFolder } from '../../server/testing/scratchFolder.js';

const folder = scratchFolder();
await trimFonts(folder);
const trimmed = (name) => readFileSync(join(folder, name));

// A font that lacks the character gives the same subset as for no character at all.
const draws = async (font, character) => {
  const [withIt, without] = await Promise.all(
    [character, ' '].map((text) => subsetFont(trimmed(font), ` ${text}`)),
  );
  return withIt.length > without.length;
};

test('the icons that the app and Paper name are kept, each with its glyph', async () => {
  const icons = JSON.parse(trimmed('MaterialDesignIcons.json'));
  for (const name of ['home-outline', 'yoga', 'checkbox-marked']) assert.ok(name in icons, name);
  assert.ok(!('zodiac-virgo' in icons));
  for (const [name, point] of Object.entries(icons)) {
    assert.ok(await draws('MaterialDesignIcons.ttf', String.fromCodePoint(point)), name);
  }
});

test('Inter keeps Latin names and the app’s signs, and leaves other scripts to the system', async () => {
  for (const character of 'éñŁșğễư’·–…')
    assert.ok(await draws('Inter_700Bold.ttf', character), character);
  assert.ok(!(await draws('Inter_700Bold.ttf', 'Ж')));
});

test('the dropdown takes only debounce from the whole of lodash', () => {
  const source = join(ROOT, 'node_modules/react-native-element-dropdown/src');
  const imports = readdirSync(source, { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .flatMap((name) => readFileSync(join(source, name), 'utf8').match(/.*['"]lodash['"]/g) ?? []);
  assert.deepEqual([...new Set(imports)], ["import { debounce } from 'lodash'"]);
});

test('lint refuses a built icon name, and what Hermes lacks or gets wrong', async () => {
  const eslint = new ESLint({ cwd: ROOT });
  for (const [filePath, code, complaint] of [
    ['mobile/app/Sample.jsx', 'export default (a) => <i icon={`${a}-outline`} />;', /name whole/],
    ['mobile/utils/sample.js', 'export default (a) => a.toSorted();', /Hermes.*lacks/],
    ['rules/sample.js', 'export default (a) => Object.groupBy(a, String);', /Hermes.*lacks/],
    ['mobile/data/sample.js', 'export default (a) => a.getHours();', /time zone/],
  ]) {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    assert.ok(
      messages.some(({ message }) => complaint.test(message)),
      code,
    );
  }
});
