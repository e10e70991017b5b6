import { cycleName, scoreText, shiftCycle } from '@fitness-benchmark-tracker/rules';
import StatTiles from '../../components/StatTiles';
import { useLoadUnit } from '../../data/units';
import { loadOf, NO_VALUE } from '../../utils/format';

/** The last score, the PR and the target of a `useMarks`. */
const MarkTiles = ({ movement, cycleId, marks: { previous, record, target } }) => {
  const loadUnit = useLoadUnit();
  const tile = (label, mark) => ({
    label,
    value: mark ? scoreText(movement, mark.value) : NO_VALUE,
    detail: mark && loadOf(mark, loadUnit),
  });
  const isLastQuarter = !previous || previous.cycleId === shiftCycle(cycleId, -1).id;

  return (
    <StatTiles
      tiles={[
        tile(isLastQuarter ? 'Last quarter' : cycleName(previous.cycleId), previous),
        tile('PR', record),
        { ...tile('Target', target), ...(!target && { detail: 'No division' }) },
      ]}
    />
  );
};

export default MarkTiles;
