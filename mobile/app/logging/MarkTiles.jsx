import { cycleName, scoreText } from '@fitness-benchmark-tracker/rules';
import StatTiles from '../../components/StatTiles';
import { useLoadUnit } from '../../data/units';
import { loadOf, NO_VALUE } from '../../utils/format';

/** The last score, the PR and the target of a `useMarks`. */
const MarkTiles = ({ movement, marks: { previous, record, target } }) => {
  const loadUnit = useLoadUnit();
  const tile = (label, mark) => ({
    label,
    value: mark ? scoreText(movement, mark.value) : NO_VALUE,
    detail: mark && loadOf(mark, loadUnit),
  });

  return (
    <StatTiles
      tiles={[
        tile(previous ? cycleName(previous.cycleId) : 'Last test', previous),
        tile('PR', record),
        { ...tile('Target', target), ...(!target && { detail: 'No division' }) },
      ]}
    />
  );
};

export default MarkTiles;
