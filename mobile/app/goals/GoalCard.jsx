import {
  isBelowRecord,
  readNumber,
  scoreLimit,
  scoreText,
  suggestedGoal,
} from '@fitness-benchmark-tracker/rules';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import AboveKeyboard from '../../components/AboveKeyboard';
import AppText from '../../components/AppText';
import BusyOverlay from '../../components/BusyOverlay';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import NumberField from '../../components/NumberField';
import Row from '../../components/Row';
import WriteNotice from '../../components/WriteNotice';
import { TOUCH_SIZE } from '../../constants/theme';
import { useRemoveGoal, useSetGoals } from '../../data/goals';
import { useMe } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { haptics } from '../../services/haptics';
import { resultText } from '../../utils/format';
import { nextRecordText, ownTarget } from '../../utils/program';
import { useField } from '../../utils/useField';
import { goalProgress } from './goalProgress';

const GoalCard = ({ movement, setUnsaved }) => {
  const me = useMe();
  const loadUnit = useLoadUnit();
  const { goal, record, isMet, text } = goalProgress(me, movement);
  const field = useField(String(goal ?? ''), (typed) =>
    readNumber(scoreLimit(movement), typed, { optional: true }),
  );
  const isUnsaved = field.isChanged && field.value !== goal;

  useEffect(() => {
    setUnsaved((unsaved) => ({ ...unsaved, [movement.id]: isUnsaved }));
  }, [setUnsaved, movement.id, isUnsaved]);

  const onSaved = () => {
    field.reset();
    haptics.commit();
  };
  const setting = useSetGoals({ onSaved });
  const removing = useRemoveGoal({ onSaved });
  const [cycleId, movementId] = [me.cycle.id, movement.id];

  const remove = () => {
    setting.reset();
    removing.run({ cycleId, movementId });
  };
  // Saving an emptied field removes the goal.
  const save = () => {
    if (!isUnsaved || !field.check()) return;
    if (field.value === null) return remove();
    removing.reset();
    setting.run({ cycleId, goals: [{ movementId, targetValue: field.value }] });
  };

  return (
    <Card
      label={movement.name}
      aside={record ? `PR ${resultText(movement, record, loadUnit)}` : 'No PR yet'}
    >
      <Row spread wraps style={styles.progress}>
        <AppText kind="heading" tone={isMet ? 'success' : 'text'} aria-live="polite">
          {text}
        </AppText>
        {goal !== null && (
          <Button
            kind="link"
            compact
            label="Remove"
            aria-label={`Remove goal: ${movement.name}`}
            onPress={remove}
          />
        )}
      </Row>
      {record && (
        <AppText kind="note" tone="secondary">
          {nextRecordText(me.scores, movement)}
        </AppText>
      )}
      {!isMet && isBelowRecord(goal, record) && (
        <Notice message={`This goal is below your PR of ${scoreText(movement, record.value)}.`} />
      )}
      <AboveKeyboard>
        <NumberField
          label="Goal"
          name={`${movement.name} goal`}
          limit={scoreLimit(movement)}
          startAt={suggestedGoal(me.scores, movementId, ownTarget(me, movementId))}
          onSubmitEditing={save}
          {...field.input}
        />
        <WriteNotice write={setting} />
        <WriteNotice write={removing} title="Goal not removed" />
        {isUnsaved && (
          <Button label="Save goal" aria-label={`Save goal: ${movement.name}`} onPress={save} />
        )}
      </AboveKeyboard>
      {(setting.busy || removing.busy) && <BusyOverlay />}
    </Card>
  );
};

// As tall as Remove, so that the card keeps still when a goal comes or goes.
const styles = StyleSheet.create({ progress: { minHeight: TOUCH_SIZE, marginVertical: -10 } });

export default GoalCard;
