import { DIVISIONS, LOAD_UNITS } from '@fitness-benchmark-tracker/rules';

export const DIVISION_CHOICES = DIVISIONS.map(({ id, name }) => ({ value: id, label: name }));
export const UNIT_CHOICES = LOAD_UNITS.map((unit) => ({ value: unit, label: unit }));
