import { scoreText, loadText, movementById, unitWord } from '@fitness-benchmark-tracker/rules';
import { View } from 'react-native';
import { corner, space } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';
import { joinFacts } from '../../utils/format';
import { useRisingNumber } from '../../utils/useRisingNumber';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import IconDisc from '../../components/IconDisc';
import Row from '../../components/Row';

const loadsText = ({ loadKg, previousLoadKg }, loadUnit) => {
  if (loadKg === null)
    return previousLoadKg !== null && `was at ${loadText(loadUnit, previousLoadKg)}`;
  const [now, before] = [loadKg, previousLoadKg ?? loadKg].map((kg) => loadText(loadUnit, kg));
  return now === before ? `at ${now}` : `at ${now}, was ${before}`;
};

const marginText = (banner, loadUnit) => {
  const { movementId, value, previousBest } = banner;
  const margin =
    previousBest === null
      ? 'Your first score'
      : `+${scoreText(movementById(movementId), value - previousBest)} over ${previousBest}`;
  return joinFacts(margin, loadsText(banner, loadUnit));
};

export const spokenRecord = (banner, loadUnit) => {
  const movement = movementById(banner.movementId);
  return `New PR: ${movement.name}, ${scoreText(movement, banner.value)}. ${marginText(banner, loadUnit)}`;
};

/** `others` are further new PRs, named in one line so that four banners never stack. */
const RecordBanner = ({ banner, others = [], loadUnit, onDismiss }) => {
  const styles = useStyles();
  const movement = movementById(banner.movementId);
  const figure = useRisingNumber(banner.previousBest ?? 0, banner.value);
  const also =
    others.length > 0 &&
    `Also: ${others.map(({ movementId }) => movementById(movementId).name).join(', ')}`;

  return (
    <Row gap={0} style={styles.banner}>
      <View
        accessible
        role="alert"
        aria-label={joinFacts(spokenRecord(banner, loadUnit), also)}
        style={styles.news}
      >
        <Row gap={space.m} wraps>
          <IconDisc name="trophy" />
          <View style={styles.words}>
            <AppText kind="eyebrow" tone="accent">
              New PR
            </AppText>
            <AppText kind="button">{movement.name}</AppText>
          </View>
          {/* Hidden from screen readers, which would read out every step of the count. */}
          <AppText kind="hero" tone="accent" aria-hidden>
            {figure}
            <AppText kind="strong" tone="accent">{` ${unitWord(movement, banner.value)}`}</AppText>
          </AppText>
        </Row>
        <AppText kind="note">
          {[marginText(banner, loadUnit), also].filter(Boolean).join('\n')}
        </AppText>
      </View>
      <IconButton bare icon="close" tone="secondary" label="Dismiss banner" onPress={onDismiss} />
    </Row>
  );
};

const useStyles = themedStyles((theme) => ({
  banner: {
    alignItems: 'flex-start',
    paddingVertical: 13,
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderRadius: corner.l,
    backgroundColor: theme.bannerTint,
  },
  news: { flex: 1, gap: space.s, paddingTop: 3 },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
}));

export default RecordBanner;
