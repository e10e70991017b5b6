import { DIVISIONS, LOAD_UNITS, MOVEMENTS } from '@fitness-benchmark-tracker/rules';

const byName = ({ id, name }) => ({ value: id, label: name });

export const MOVEMENT_CHOICES = MOVEMENTS.map(byName);
export const DIVISION_CHOICES = DIVISIONS.map(byName);
export const UNIT_CHOICES = LOAD_UNITS.map((unit) => ({ value: unit, label: unit }));
