import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { space } from '../../constants/theme';
import { joinFacts } from '../../utils/format';
import BannerFrame from './BannerFrame';
import RisingScore from './RisingScore';
import Trophy from './Trophy';
import { useRecordWords } from './useRecordWords';

/** The banner at its largest, for the PR that has just been saved. */
const RecordMoment = ({ record, onDismiss }) => {
  const { movement, margin, caveat, origin, spoken } = useRecordWords(record);

  // VoiceOver reads nothing out for a role alone.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  return (
    <BannerFrame onDismiss={onDismiss}>
      <View accessible role="alert" aria-label={spoken} style={styles.moment}>
        <Trophy />
        <AppText kind="eyebrow" tone="accent" centered style={styles.eyebrow}>
          {joinFacts('New PR', movement.name, origin)}
        </AppText>
        <RisingScore record={record} style={styles.figure} />
        <AppText kind="strong" centered>
          {margin}
        </AppText>
        {caveat && (
          <AppText kind="note" centered>
            {caveat}
          </AppText>
        )}
      </View>
    </BannerFrame>
  );
};

const styles = StyleSheet.create({
  moment: { alignItems: 'center', gap: space.xs, paddingVertical: space.xs },
  eyebrow: { marginTop: space.s },
  figure: { fontSize: 48 },
});

export default RecordMoment;
