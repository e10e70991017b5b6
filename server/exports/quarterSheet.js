import { cycleName, divisionName, movementById, MOVEMENTS, unitWord } from '#rules';
import { asSeenByStaff } from '../scores/staffView.js';
import { csvText, loadCell } from './csv.js';

/** Stands for a hidden score. */
export const LOGGED = 'Logged';

const scoreHeading = (movement) => `${movement.name} (${unitWord(movement, 2)})`;
const loadHeading = (movement, unit) => `${movement.name} load (${unit})`;

const headingsIn = (unit) => [
  ...['Name', 'Email', 'Membership number', 'Quarter', 'Division'],
  ...MOVEMENTS.flatMap((movement) => [
    scoreHeading(movement),
    ...(movement.weighted ? [loadHeading(movement, unit)] : []),
  ]),
];

/** A facility's quarter: a row for each member, whether or not they tested. */
export const quarterSheet = ({ members, divisions, scores }, cycleId, unit) => {
  const rows = new Map(
    members.map((member) => [
      member.id,
      {
        Name: member.name,
        Email: member.email,
        'Membership number': member.membershipNumber,
        Quarter: cycleName(cycleId),
      },
    ]),
  );
  // Someone approved between the reads has no row.
  const fill = (userId, cells) => Object.assign(rows.get(userId) ?? {}, cells);

  for (const { userId, division } of divisions) fill(userId, { Division: divisionName(division) });
  for (const { userId, movementId, value, loadKg } of scores.map(asSeenByStaff)) {
    const movement = movementById(movementId);
    fill(userId, {
      [scoreHeading(movement)]: value ?? LOGGED,
      [loadHeading(movement, unit)]: loadCell(loadKg, unit),
    });
  }
  return csvText(headingsIn(unit), [...rows.values()]);
};
