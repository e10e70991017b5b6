import { countText, cycleName, movementById } from '#rules';
import { readCsvText } from '../../operator/csvRows.js';
import { facilityLabel, findFacility } from '../../operator/facilities.js';
import { planScoreImport, saveScoreImport } from '../../operator/scoreImport.js';
import { withDatabase } from '../database.js';
import { progress } from '../progress.js';
import { ignoredLines } from './spreadsheets.js';

// About 600,000 scores.
const LIMIT_MB = 20;

const whoOf = ({ name, email, number }) => [name, email, number].filter(Boolean).join(', ');

const keptLine = ({ line, values: { cycleId, movementId } }) => {
  const what = movementId ? `${movementById(movementId).name} score` : 'division';
  return `Line ${line}: kept the member’s ${cycleName(cycleId)} ${what}, which differs from the file`;
};

const remarksOn = (plan) => [
  ...plan.strangers.map((row) => `Line ${row.line}: no verified account here for ${whoOf(row)}`),
  ...plan.underOtherEmail.map(
    ({ member, ...row }) => `Line ${row.line}: ${whoOf(row)} matched ${member.email} by number`,
  ),
  ...[...plan.scores.differing, ...plan.divisions.differing].map(keptLine),
  ...ignoredLines(plan.ignoredHeadings),
];

const summaryOf = (plan, added, isDryRun) => {
  const counts = `${countText(added.scores, 'score')} and ${countText(added.divisions, 'division')}`;
  const keptCount = plan.scoreCount - added.scores;
  return [
    `${isDryRun ? 'Would add' : 'Added'} ${counts} at ${facilityLabel(plan.facility)}.`,
    keptCount > 0 && `Already there, and left alone: ${countText(keptCount, 'score')}.`,
    plan.hiddenCount > 0 &&
      `Hidden, so with no figure to import: ${countText(plan.hiddenCount, 'score')}.`,
    plan.strangers.length > 0 &&
      `No account yet: ${countText(plan.strangers.length, 'row')}. Run this again when they have joined.`,
    isDryRun && 'Nothing was saved.',
  ].filter(Boolean);
};

export const importScoresCommand = async (file, { facility: name, 'dry-run': isDryRun }) => {
  const text = await readCsvText(file, LIMIT_MB);
  return withDatabase(async (db) => {
    const now = Date.now();
    const plan = await planScoreImport(db, await findFacility(db, name), text, now);
    const added = isDryRun
      ? { scores: plan.scores.fresh.length, divisions: plan.divisions.fresh.length }
      : await saveScoreImport(db, plan, now, progress('Saving scores'));
    return [...remarksOn(plan), ...summaryOf(plan, added, isDryRun)].join('\n');
  });
};
