import { View } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { corner, space } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Row from './Row';

/** `aside` is a fact or a control at the right of the label. */
const Card = ({ label, aside, children }) => {
  const styles = useStyles();
  return (
    <PaperCard mode="contained" style={styles.card}>
      <View style={styles.content}>
        {label && (
          <Row spread wraps style={styles.heading}>
            <AppText kind="eyebrow" tone="secondary" role="heading" aria-level={2}>
              {label}
            </AppText>
            {typeof aside === 'string' ? (
              <AppText kind="note" tone="secondary">
                {aside}
              </AppText>
            ) : (
              aside
            )}
          </Row>
        )}
        {children}
      </View>
    </PaperCard>
  );
};

const useStyles = themedStyles((theme) => ({
  card: { borderRadius: corner.l },
  // As tall as a pill, so that one can come and go without moving the card.
  heading: { minHeight: 24, marginVertical: -space.xs },
  content: { padding: space.l, gap: space.m, borderRadius: corner.l, boxShadow: theme.cardShadow },
}));

export default Card;
