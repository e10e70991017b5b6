import { readNumber, scoreLimit } from '@fitness-benchmark-tracker/rules';
import Card from '../../components/Card';
import NumberField from '../../components/NumberField';
import { allValid, useField } from '../../utils/useField';
import LoadField from './LoadField';
import { useLoadField } from './useLoadField';

/** The state of the value and load fields. `read()` gives their figures, or shows their problems. */
export const useScoreFields = (movement, initial) => {
  const value = useField(String(initial.value ?? ''), (text) =>
    readNumber(scoreLimit(movement), text),
  );
  const load = useLoadField(movement.weighted ? initial.loadKg : null);
  return {
    value,
    load,
    isChanged: value.isChanged || load.isChanged,
    read: () => (allValid(value, load) ? { value: value.value, loadKg: load.value } : null),
  };
};

const ScoreFields = ({ movement, fields, startAt, onSubmit }) => (
  <Card>
    <NumberField
      large
      autoFocus
      label={movement.unit === 'meters' ? 'Meters' : 'Reps'}
      limit={scoreLimit(movement)}
      startAt={startAt}
      onSubmitEditing={onSubmit}
      submitBehavior="submit"
      {...fields.value.input}
    />
    {movement.weighted && (
      <LoadField movement={movement} field={fields.load} onSubmitEditing={onSubmit} />
    )}
  </Card>
);

export default ScoreFields;
