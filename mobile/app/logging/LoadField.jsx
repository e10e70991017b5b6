import { nextRackWeight, rackWeights, rangeOf } from '@fitness-benchmark-tracker/rules';
import NumberField from '../../components/NumberField';
import { UnitChoice } from './UnitSwitch';

/** Draws a `useLoadField`. Its steppers go along the rack. */
const LoadField = ({ movement, field, ...props }) => (
  <NumberField
    name="Load"
    label={`Load · ${movement.loadNote}`}
    hint={`Optional · ${rangeOf(field.input.limit)}`}
    aside={<UnitChoice />}
    startAt={rackWeights(movement, field.unit)[0]}
    stepFrom={(load, direction) => nextRackWeight(movement, field.unit, load, direction)}
    {...field.input}
    {...props}
  />
);

export default LoadField;
