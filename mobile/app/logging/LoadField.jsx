import { rangeOf } from '@fitness-benchmark-tracker/rules';
import NumberField from '../../components/NumberField';
import Segmented from '../../components/Segmented';
import { UNIT_CHOICES } from '../../constants/choices';

/** Draws a `useLoadField`. */
const LoadField = ({ movement, field, ...props }) => (
  <NumberField
    name="Load"
    label={`Load · ${movement.loadNote}`}
    hint={`Optional · ${rangeOf(field.input.limit)}`}
    aside={
      <Segmented
        label="Load unit"
        options={UNIT_CHOICES}
        value={field.unit}
        onChange={field.setUnit}
      />
    }
    {...field.input}
    {...props}
  />
);

export default LoadField;
