import { withCommas } from '@fitness-benchmark-tracker/rules';
import { useLoadUnit } from '../../data/units';

export const millilitres = (ml) => `${withCommas(ml)} ml`;

/** A member who lifts in pounds drinks in fluid ounces. */
export const useShowsOunces = () => useLoadUnit() === 'lb';
