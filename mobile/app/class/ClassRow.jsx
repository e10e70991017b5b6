import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import FieldNote from '../../components/FieldNote';
import Fill from '../../components/Fill';
import InputBox from '../../components/InputBox';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import WriteNotice from '../../components/WriteNotice';
import { corner, face, scalable, space } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { classDraftKey, useEnterScore } from '../../data/coachedClass';
import { useDraftStore } from '../../data/drafts';
import { useRefresh } from '../../data/me';
import { useLoadUnit } from '../../data/units';
import { hasFields } from '../../data/write';
import { resultText } from '../../utils/format';
import { useDraftedFields } from '../logging/useScoreFields';

const LONGEST_NUMBER = 6;

const Figure = ({ field: { input }, ...props }) => {
  const styles = useStyles();
  return (
    <Row style={styles.figure}>
      <InputBox
        value={input.value}
        onChangeText={input.onChangeText}
        isFaulty={Boolean(input.problem)}
        maxLength={LONGEST_NUMBER}
        selectTextOnFocus
        textStyle={styles.number}
        {...props}
      />
    </Row>
  );
};

/** One member's score for one movement. `saved` is what the server has; `ref` has save and focus. */
const ClassRow = ({
  ref,
  person,
  movement,
  cycleId,
  saved,
  hasLeft,
  suggestedKg,
  autoFocus,
  onNext,
}) => {
  const styles = useStyles();
  const unit = useLoadUnit();
  const drafts = useDraftStore();
  const draftKey = classDraftKey(movement.id, person.id);
  const { value, load, read } = useDraftedFields(movement, draftKey, suggestedKg);
  const write = useEnterScore();
  const refresh = useRefresh();
  const valueBox = useRef(null);

  const typed = { value: value.value, loadKg: load.value };
  // What is said of a save holds only for the figures that it sent.
  const isAsSent = hasFields(write.input, typed);
  const onServer = isAsSent && write.status === 'saved' ? write.answer.score : saved;
  const isSaved = hasFields(onServer, typed);
  const existing = isAsSent && write.error?.details?.existing;

  useEffect(() => {
    if (isSaved) drafts.remove(draftKey);
  }, [isSaved, drafts, draftKey]);

  const save = (more) => {
    const figures = read();
    if (figures)
      write.run({ userId: person.id, cycleId, movementId: movement.id, ...figures, ...more });
  };
  useImperativeHandle(ref, () => ({ save, focus: () => valueBox.current.focus() }));

  const discard = () => {
    value.setText('');
    refresh();
    write.reset();
  };

  const figuresOf = (score) =>
    score.hidden ? 'a hidden score' : resultText(movement, score, unit);
  const status = () => {
    if (hasLeft) return ['warning', 'No longer at this gym'];
    if (write.busy) return ['secondary', 'Saving…'];
    if (isAsSent && write.status === 'unconfirmed') return ['warning', 'Not confirmed'];
    if (value.text.trim() !== '' && !isSaved) return ['warning', 'Not saved'];
    if (!onServer) return ['secondary', 'No score yet'];
    return ['success', onServer.hidden ? 'Logged' : `Saved · ${figuresOf(onServer)}`];
  };
  const [tone, words] = status();

  return (
    <View role="group" aria-label={person.name} style={styles.card}>
      <Row wraps style={styles.line}>
        <Fill style={styles.words}>
          <AppText kind="headline">{person.name}</AppText>
          <AppText kind="note" tone={tone}>
            {words}
          </AppText>
        </Fill>
        <Row>
          <Figure
            ref={valueBox}
            field={value}
            name={`${person.name}, ${movement.unit}`}
            placeholder={movement.unit === 'meters' ? 'm' : 'reps'}
            inputMode="numeric"
            autoFocus={autoFocus}
            enterKeyHint={onNext ? 'next' : 'done'}
            blurOnSubmit={!onNext}
            onSubmitEditing={onNext}
          />
          {movement.weighted && (
            <Figure
              field={load}
              name={`${person.name}, load`}
              placeholder={unit}
              inputMode="decimal"
            />
          )}
        </Row>
      </Row>
      <FieldNote problem={value.input.problem ?? load.input.problem} checks={value.input.checks} />
      {existing ? (
        <Notice
          isUrgent
          tone="warning"
          icon="swap-horizontal"
          message={`Replace ${figuresOf(existing)} with ${figuresOf(typed)}?`}
          actions={[
            { label: 'Keep old', 'aria-label': `Keep old: ${person.name}`, onPress: discard },
            {
              label: 'Replace',
              'aria-label': `Replace: ${person.name}`,
              onPress: () => save({ replace: true }),
            },
          ]}
        />
      ) : (
        isAsSent && !isSaved && <WriteNotice write={write} />
      )}
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  card: {
    gap: space.s,
    paddingVertical: space.s,
    paddingLeft: space.l,
    paddingRight: space.s,
    borderRadius: corner.m,
    backgroundColor: theme.card,
    boxShadow: theme.cardShadow,
  },
  line: { justifyContent: 'flex-end' },
  words: { minWidth: scalable(96) },
  figure: { width: scalable(68) },
  number: {
    fontFamily: face.bold,
    fontSize: scalable(18),
    textAlign: 'center',
    paddingHorizontal: 0,
  },
}));

export default ClassRow;
