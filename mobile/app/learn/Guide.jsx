import { DIVISIONS, entryFor, movementById } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DetailScreen from '../../components/DetailScreen';
import Fill from '../../components/Fill';
import Icon from '../../components/Icon';
import Loading from '../../components/Loading';
import Row from '../../components/Row';
import Segmented from '../../components/Segmented';
import StatTiles from '../../components/StatTiles';
import { DIVISION_CHOICES } from '../../constants/choices';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { useGuides } from '../../data/program';
import { targetTiles } from './targetTiles';

const GuideText = ({ movement, content: { movements, guides, targets } }) => {
  const loadUnit = useLoadUnit();
  const [division, setDivision] = useState(useMe().division ?? DIVISIONS[0].id);
  const { description, standards } = movements.find(({ id }) => id === movement.id);
  const target = entryFor(targets, movement.id, division);

  return (
    <>
      <Card label="The test">
        <AppText>{description}</AppText>
      </Card>
      <Card label="Standards">
        {standards.map((standard) => (
          <Row key={standard} gap={12}>
            <Icon name="check-circle-outline" />
            <Fill>
              <AppText>{standard}</AppText>
            </Fill>
          </Row>
        ))}
      </Card>
      <Segmented
        label="Division"
        options={DIVISION_CHOICES}
        value={division}
        onChange={setDivision}
      />
      <StatTiles tiles={targetTiles(movement, target, loadUnit)} />
      <Card label="How to do it">
        <AppText>{entryFor(guides, movement.id, division).body}</AppText>
      </Card>
      {target.scalingNotes !== '' && (
        <Card label="Scaling">
          <AppText>{target.scalingNotes}</AppText>
        </Card>
      )}
    </>
  );
};

const Guide = ({ route }) => {
  const movement = movementById(route.params.movementId);
  const guides = useGuides();
  return (
    <DetailScreen eyebrow="Movement guide" title={movement.name}>
      {guides.data ? (
        <GuideText movement={movement} content={guides.data} />
      ) : (
        <Loading query={guides} />
      )}
    </DetailScreen>
  );
};

export default Guide;
