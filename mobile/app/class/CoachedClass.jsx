import {
  CLASS_SIZE,
  countText,
  cycleName,
  displayName,
  divisionName,
  MOVEMENTS,
  sortKeyOf,
} from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import DetailScreen from '../../components/DetailScreen';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Segmented from '../../components/Segmented';
import TickRow from '../../components/TickRow';
import { space } from '../../constants/theme';
import { classDraftKey, useCoachedClass, useUnsavedClassKeys } from '../../data/coachedClass';
import { useMe } from '../../data/me';
import { useRoster } from '../../data/roster';
import { joinFacts } from '../../utils/format';
import PeopleList from '../staff/PeopleList';
import { lastTestedCycleId } from '../staff/quarters';
import SearchField from '../staff/SearchField';
import { useSearch } from '../staff/useSearch';

const NO_ONE = { title: 'No verified members yet', message: 'Approve their requests first.' };

const byName = (one, other) => (one.sortKey < other.sortKey ? -1 : 1);

/** Picks who is here. Until this cycle's week opens, a class is late entry for the last one. */
const CoachedClass = ({ navigation }) => {
  const me = useMe();
  const { current, change, end } = useCoachedClass();
  const unsavedKeys = useUnsavedClassKeys();
  const search = useSearch();
  const [isEnding, setEnding] = useState(false);

  const cycleIds = [...new Set([lastTestedCycleId(me), me.cycle.id])];
  const { people = [], cycleId = cycleIds[0], movementId = MOVEMENTS[0].id } = current ?? {};
  const roster = useRoster({ cycleId, q: search.q });
  const isFull = people.length >= CLASS_SIZE;

  const set = (changes) => change({ people, cycleId, movementId, ...changes });
  const isHere = (member) => people.some(({ id }) => id === member.id);
  const hasUnsaved = (member) =>
    MOVEMENTS.some(({ id }) => unsavedKeys.includes(classDraftKey(id, member.id)));
  const tick = (member) => {
    const person = { id: member.id, name: displayName(member), sortKey: sortKeyOf(member) };
    const others = people.filter(({ id }) => id !== member.id);
    set({ people: isHere(member) ? others : [...others, person].sort(byName) });
  };
  const clear = () => {
    setEnding(false);
    end();
  };

  return (
    <DetailScreen
      eyebrow={cycleName(cycleId)}
      title="Run a class"
      summary="Tick who is here. The scores that you enter are marked as a coach’s."
      footer={
        people.length > 0 && (
          <Button
            label={`Go on with ${people.length}`}
            onPress={() => {
              set();
              navigation.navigate('ClassScores');
            }}
          />
        )
      }
    >
      {cycleIds.length > 1 && unsavedKeys.length === 0 && (
        <Segmented
          label="Quarter"
          options={cycleIds.map((id) => ({ value: id, label: cycleName(id) }))}
          value={cycleId}
          onChange={(id) => set({ cycleId: id })}
        />
      )}
      {unsavedKeys.length > 0 && (
        <Notice
          tone="warning"
          message={`${countText(unsavedKeys.length, 'score')} of this class not saved.`}
        />
      )}
      <SearchField search={search} />
      <Row spread wraps style={styles.tally}>
        <AppText kind="strong" aria-live="polite">
          {joinFacts(`${people.length} here`, isFull && 'The class is full')}
        </AppText>
        <Button
          kind="link"
          compact
          label="Start afresh"
          disabled={people.length === 0}
          onPress={unsavedKeys.length > 0 ? () => setEnding(true) : clear}
        />
      </Row>
      <PeopleList list={roster} q={search.q} empty={NO_ONE}>
        {(member) => (
          <TickRow
            key={member.id}
            checked={isHere(member)}
            disabled={isHere(member) ? hasUnsaved(member) : isFull}
            onPress={() => tick(member)}
          >
            <AppText kind="headline">{displayName(member)}</AppText>
            <AppText kind="note" tone="secondary">
              {joinFacts(
                member.membershipNumber,
                member.division && divisionName(member.division),
                `${member.scores.length} of ${MOVEMENTS.length} logged`,
              )}
            </AppText>
          </TickRow>
        )}
      </PeopleList>
      {isEnding && (
        <ConfirmDialog
          destructive
          icon="pencil-off-outline"
          title={`Discard ${countText(unsavedKeys.length, 'score')}?`}
          message="They were typed for this class, and are not saved."
          confirmLabel="Discard"
          onConfirm={clear}
          onCancel={() => setEnding(false)}
        />
      )}
    </DetailScreen>
  );
};

const styles = StyleSheet.create({
  tally: { paddingHorizontal: space.xs, marginVertical: -space.s },
});

export default CoachedClass;
