import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Fill from '../../components/Fill';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { joinFacts } from '../../utils/format';
import BannerFrame from './BannerFrame';
import RisingScore from './RisingScore';
import { useRecordWords } from './useRecordWords';

const RecordLine = ({ record }) => {
  const { movement, margin, caveat, origin, spoken } = useRecordWords(record);
  const notes = joinFacts(caveat, origin);
  return (
    <View accessible role="alert" aria-label={spoken}>
      <Row wraps gap={space.m} rowGap={0}>
        <Fill style={styles.words}>
          <AppText kind="button">{movement.name}</AppText>
          <AppText kind="note">{margin}</AppText>
          {notes ? (
            <AppText kind="note" tone="secondary">
              {notes}
            </AppText>
          ) : null}
        </Fill>
        <RisingScore record={record} />
      </Row>
    </View>
  );
};

/** Every new PR in one card, so that four banners never stack. */
const RecordBanner = ({ records, onDismiss }) => (
  <BannerFrame onDismiss={onDismiss}>
    <Row style={styles.heading}>
      <Icon name="trophy" />
      <AppText kind="button" tone="accent" style={styles.title}>
        {records.length === 1 ? 'New PR' : `${records.length} new PRs`}
      </AppText>
    </Row>
    {records.map((record) => (
      <RecordLine key={`${record.score.id} ${record.score.value}`} record={record} />
    ))}
  </BannerFrame>
);

const styles = StyleSheet.create({
  heading: { paddingRight: TOUCH_SIZE },
  title: { flexShrink: 1 },
  words: { minWidth: '55%' },
});

export default RecordBanner;
