import { cycleName, shiftCycle } from '@fitness-benchmark-tracker/rules';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import { space } from '../../constants/theme';
import { useMe } from '../../data/me';
import { NO_VALUE } from '../../utils/format';
import { divisionText, STEPS } from './progress';
import { countAt } from './quarters';

const FIRST_CYCLE_YEAR = '2000';

const Line = ({ name, totals, kind }) => {
  const counts = STEPS.map(({ value }) => (totals ? countAt(totals, value) : NO_VALUE));
  const spoken = STEPS.map(({ label }, index) => `${counts[index]} ${label.toLowerCase()}`);
  return (
    <Row accessible role="group" aria-label={`${name}: ${spoken.join(', ')}`} gap={space.xs}>
      <AppText inFixedShape kind="strong" style={styles.name}>
        {name}
      </AppText>
      {STEPS.map(({ value }, index) => (
        <AppText key={value} inFixedShape kind={kind} style={styles.cell}>
          {String(counts[index])}
        </AppText>
      ))}
    </Row>
  );
};

/** A quarter's counts by division, with the way to the quarters beside it. */
const RosterTotals = ({ cycleId, totals, onCycle }) => {
  const { cycle } = useMe();
  const step = (quarters) => () => onCycle(shiftCycle(cycleId, quarters).id);
  return (
    <Card>
      <Row spread>
        <IconButton
          repeats
          icon="chevron-left"
          label="Earlier quarter"
          disabled={cycleId.startsWith(FIRST_CYCLE_YEAR)}
          onPress={step(-1)}
        />
        <AppText inFixedShape kind="heading" role="heading" aria-level={2} aria-live="polite">
          {cycleName(cycleId)}
        </AppText>
        <IconButton
          repeats
          icon="chevron-right"
          label="Later quarter"
          disabled={cycleId >= cycle.id}
          onPress={step(1)}
        />
      </Row>
      <View style={styles.table}>
        <Row aria-hidden gap={space.xs}>
          <View style={styles.name} />
          {STEPS.map(({ value, label }) => (
            <AppText key={value} inFixedShape kind="small" tone="secondary" style={styles.cell}>
              {label}
            </AppText>
          ))}
        </Row>
        <Line name="Everyone" totals={totals} kind="figure" />
        {totals?.map((total) => (
          <Line
            key={total.division}
            name={divisionText(total.division)}
            totals={[total]}
            kind="body"
          />
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  table: { gap: space.xs },
  name: { flex: 3 },
  cell: { flex: 2, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

export default RosterTotals;
