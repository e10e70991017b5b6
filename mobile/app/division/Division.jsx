import {
  cycleName,
  divisionName,
  DIVISIONS,
  entryFor,
  fullDate,
  MOVEMENTS,
} from '@fitness-benchmark-tracker/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmDialog from '../../components/ConfirmDialog';
import DetailScreen from '../../components/DetailScreen';
import FailureNotice from '../../components/FailureNotice';
import Pill from '../../components/Pill';
import RiseIn from '../../components/RiseIn';
import Row from '../../components/Row';
import { ME, useMe, useRefresh } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { useApi } from '../../data/api';
import { amendCache } from '../../data/cache';
import { haptics } from '../../services/haptics';
import { targetText } from '../../utils/format';
import { useAction } from '../../utils/useAction';

const DivisionCard = ({ id, name, onChoose }) => {
  const { targets, division } = useMe();
  const loadUnit = useLoadUnit();
  return (
    <Card>
      <Row spread wraps>
        <AppText kind="heading" role="heading" aria-level={2}>
          {name}
        </AppText>
        {division === id && <Pill icon="lock" label="Your division" />}
      </Row>
      {MOVEMENTS.map((movement) => (
        <Row key={movement.id} spread wraps>
          <AppText kind="note" tone="secondary">
            {movement.name}
          </AppText>
          <AppText kind="strong">
            {targetText(movement, entryFor(targets, movement.id, id), loadUnit)}
          </AppText>
        </Row>
      ))}
      <Button
        compact
        kind={division ? 'quiet' : 'primary'}
        label={`Choose ${name}`}
        disabled={division !== null}
        onPress={() => onChoose(id)}
      />
    </Card>
  );
};

const Division = ({ navigation }) => {
  const api = useApi();
  const cache = useQueryClient();
  const refresh = useRefresh();
  const { cycle, division } = useMe();
  const [choice, setChoice] = useState(null);
  const lockEnd = fullDate(cycle.endDate);

  const lock = useAction(async () => {
    setChoice(null);
    try {
      const answer = await api.post('division-choice', { division: choice });
      amendCache(cache, ME, () => answer);
    } catch (error) {
      if (error.code === 'division_locked') refresh();
      throw error;
    }
    haptics.commit();
    navigation.goBack();
  });

  const footer = (
    <>
      <FailureNotice error={lock.error} />
      <Button kind="quiet" label={division ? 'Done' : 'Decide later'} onPress={navigation.goBack} />
    </>
  );

  return (
    <DetailScreen
      eyebrow={cycleName(cycle.id)}
      title={division ? 'Your division' : 'Pick a division'}
      summary={
        division
          ? `Locked until ${lockEnd}. You choose again then.`
          : 'It sets the targets that your rings fill toward. No one is ranked.'
      }
      busy={lock.busy}
      footer={footer}
    >
      {DIVISIONS.map((each, order) => (
        <RiseIn key={each.id} order={order}>
          <DivisionCard {...each} onChoose={setChoice} />
        </RiseIn>
      ))}
      {choice && (
        <ConfirmDialog
          icon="lock-outline"
          title={`Lock in ${divisionName(choice)}?`}
          message={`Your choice is locked until this cycle ends on ${lockEnd}.`}
          confirmLabel="Confirm"
          onConfirm={lock.run}
          onCancel={() => setChoice(null)}
        />
      )}
    </DetailScreen>
  );
};

export default Division;
