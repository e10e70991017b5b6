import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { ROOT } from '../../scripts/tools.js';

const eslint = new ESLint({
  cwd: ROOT,
  ruleFilter: ({ ruleId }) => ruleId === 'no-restricted-imports',
});

const isAllowed = async (folder, source) => {
  const [{ errorCount }] = await eslint.lintText(`import '${source}';`, {
    filePath: `mobile/${folder}/example.js`,
  });
  return errorCount === 0;
};

test('lint keeps the API in the data layer, and imports running downward', async () => {
  for (const [folder, source, expected] of [
    ['app/goals', '../../data/goals', true],
    ['data', '../services/api', true],
    ['app/goals', '../../services/api', false],
    ['app/goals', '../../data/api', false],
    ['app/goals', '@tanstack/react-query', false],
    ['context', 'ky', false],
    ['components', '../data/me', false],
    ['data', '../components/Button', false],
    ['utils', '../services/haptics', false],
  ]) {
    assert.equal(await isAllowed(folder, source), expected, `${folder} importing ${source}`);
  }
});
