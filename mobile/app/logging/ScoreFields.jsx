import { scoreLimit } from '@fitness-benchmark-tracker/rules';
import Card from '../../components/Card';
import NumberField from '../../components/NumberField';
import LoadField from './LoadField';

/** Draws a `useScoreFields`. `aside` goes at the right of the value's label. */
const ScoreFields = ({ movement, fields, startAt, aside, onSubmit }) => (
  <Card>
    <NumberField
      large
      autoFocus
      label={movement.unit === 'meters' ? 'Meters' : 'Reps'}
      aside={aside}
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
