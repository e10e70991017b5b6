import { countText, displayName, MOVEMENTS } from '@fitness-benchmark-tracker/rules';
import { useState } from 'react';
import Group from '../../components/Group';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Segmented from '../../components/Segmented';
import { useMe } from '../../data/me';
import { useOpenGrants, useRoster } from '../../data/roster';
import { joinFacts } from '../../utils/format';
import ExportQuarter from '../exports/ExportQuarter';
import PeopleList from './PeopleList';
import { divisionText, progressText, STEPS } from './progress';
import { countAt } from './quarters';
import RosterTotals from './RosterTotals';
import SearchField from './SearchField';
import StaffScreen from './StaffScreen';
import { useSearch } from './useSearch';

const FILTERS = [{ value: '', label: 'All' }, ...STEPS];

const RosterRow = ({ member, onOpen }) => (
  <ListRow
    title={displayName(member)}
    subtitle={joinFacts(divisionText(member.division), progressText(member.scores))}
    value={`${member.scores.length}/${MOVEMENTS.length}`}
    valueLabel="Logged"
    onPress={() => onOpen(member)}
  >
    {member.lateEntryUntil && (
      <Row>
        <Pill icon="clock-plus-outline" label="Late entry" />
      </Row>
    )}
  </ListRow>
);

const Roster = ({ navigation, route }) => {
  const { facility } = useMe();
  const [cycleId, setCycleId] = useState(route.params.cycleId);
  const [progress, setProgress] = useState('');
  const search = useSearch();
  const { q } = search;
  const roster = useRoster({ cycleId, progress, q });
  const openGrants = useOpenGrants().find((each) => each.cycleId === cycleId)?.members;
  // The last answer stays while the next loads, but never under another quarter's name.
  const { totals, members } = roster.cycleId === cycleId ? roster : {};
  const steps = progress ? [progress] : STEPS.map(({ value }) => value);
  const open = (member) =>
    navigation.navigate('RosterMember', { id: member.id, name: displayName(member), cycleId });

  return (
    <StaffScreen eyebrow={facility.name} title="Roster">
      <RosterTotals cycleId={cycleId} totals={totals} onCycle={setCycleId} />
      <Group>
        <ListRow
          icon="clock-plus-outline"
          title="Late entry"
          subtitle={
            openGrants
              ? `Open for ${countText(openGrants, 'member')}`
              : 'For one, or all who missed'
          }
          onPress={() => navigation.navigate('LateEntry', { cycleId, list: 'missed' })}
        />
        <ExportQuarter cycleId={cycleId} />
      </Group>
      <SearchField search={search} />
      <Segmented label="Progress" options={FILTERS} value={progress} onChange={setProgress} />
      <PeopleList
        list={{ ...roster, members }}
        q={q}
        label="A to Z"
        count={totals && !q ? countText(countAt(totals, ...steps), 'member') : undefined}
        empty={{ title: 'No one here', message: 'Try another filter or quarter.' }}
      >
        {(member) => <RosterRow key={member.id} member={member} onOpen={open} />}
      </PeopleList>
    </StaffScreen>
  );
};

export default Roster;
