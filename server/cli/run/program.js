import { writeFile } from 'node:fs/promises';
import { countText, cycleName, divisionName, movementById, scoreText, weekDates } from '#rules';
import { loadCell } from '../../exports/csv.js';
import { readCsvText } from '../../operator/csvRows.js';
import { networkProgram, setNetworkProgram } from '../../operator/program.js';
import { programSheet, readProgramSheet } from '../../operator/programSheet.js';
import { databaseLabel, withDatabase } from '../database.js';
import { ignoredLines } from './spreadsheets.js';

export const exportProgramCommand = (file) =>
  withDatabase(async (db) => {
    const program = await networkProgram(db, Date.now());
    // The file of that name may be last time's, with edits that are not imported yet.
    await writeFile(file, programSheet(program), { flag: 'wx' }).catch(({ code }) => {
      const why = code === 'EEXIST' ? 'already exists' : `cannot be written (${code})`;
      throw new Error(`${file} ${why}. Give the path of a new file.`);
    });
    const counts = [
      countText(program.entries.length, 'target'),
      countText(program.weeks.length, 'week'),
    ];
    return `Wrote ${counts.join(' and ')} to ${file}.`;
  });

const entryLine = ({ movementId, division, changes }, fromCycleId) => {
  const movement = movementById(movementId);
  const starting = `from ${cycleName(fromCycleId)}`;
  const words = {
    targetValue: (value) => `target ${scoreText(movement, value)} ${starting}`,
    recommendedLoadKg: (loadKg) => `load ${loadCell(loadKg) ?? 'none'} ${starting}`,
    body: () => 'new guide',
    scalingNotes: () => 'new scaling notes',
  };
  const said = Object.entries(changes).map(([field, value]) => words[field](value));
  return `${movement.name}, ${divisionName(division)}: ${said.join(', ')}`;
};

const weekLine = (week, today) =>
  `${cycleName(week.cycleId)} week: ${weekDates(week)}` +
  (week.benchmarkWeekEnd < today ? ', which is already over' : '');

export const importProgramCommand = async (file, { from = 'next', 'dry-run': isDryRun }) => {
  const sheet = readProgramSheet(await readCsvText(file));
  return withDatabase(async (db, url) => {
    const options = { from, isDryRun, now: Date.now() };
    const { today, fromCycleId, entries, weeks } = await setNetworkProgram(db, sheet, options);
    const counts = `${countText(entries.length, 'target')} and ${countText(weeks.length, 'week')}`;
    return [
      ...entries.map((entry) => entryLine(entry, fromCycleId)),
      ...weeks.map((week) => weekLine(week, today)),
      ...ignoredLines(sheet.ignoredHeadings),
      isDryRun
        ? `Would change ${counts}. Nothing was saved.`
        : `Changed ${counts} in ${databaseLabel(url)}.`,
    ].join('\n');
  });
};
