import { movementById } from '@fitness-benchmark-tracker/rules';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import { space } from '../../constants/theme';
import ComparisonPills from './ComparisonPills';
import { LIGHTER_THAN_TARGET } from './wording';

/** A score's change from the one before it and its other marks, from `judgeScore`'s `judged`. */
const ScoreMarks = ({ score, judged, showsRecord, gapAbove = space.xs, children }) => (
  <Row wraps gap={6} style={{ marginTop: gapAbove }}>
    {showsRecord && <Pill icon="trophy" label="PR" />}
    {judged.comparison && (
      <ComparisonPills movement={movementById(score.movementId)} comparison={judged.comparison} />
    )}
    {judged.isHeaviestYet && <Pill icon="star-four-points" label="Heaviest yet" />}
    {judged.isLighterThanTarget && <Pill tone="secondary" label={LIGHTER_THAN_TARGET} />}
    {children}
  </Row>
);

export default ScoreMarks;
