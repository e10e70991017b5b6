import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { corner, space } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';
import AppText from './AppText';
import Button from './Button';
import Fill from './Fill';
import Icon from './Icon';
import { useReveal } from './reveal';
import Row from './Row';

const ICONS = {
  accent: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A tinted banner. `actions` is a list of `{ label, onPress }`. An urgent one scrolls into view. */
const Notice = ({
  tone = 'accent',
  icon = ICONS[tone],
  isUrgent = tone === 'danger',
  title,
  message,
  actions = [],
}) => {
  const theme = useTheme();
  const ref = useReveal(isUrgent && `${title} ${message}`);

  // VoiceOver reads nothing out for a role alone.
  useEffect(() => {
    if (isUrgent)
      AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
  }, [isUrgent, title, message]);

  return (
    <Row
      ref={ref}
      gap={space.m}
      style={[
        styles.notice,
        { backgroundColor: tone === 'accent' ? theme.bannerTint : theme.tints[tone] },
      ]}
    >
      <Icon name={icon} tone={tone} />
      <Fill>
        <View role={isUrgent ? 'alert' : 'status'} style={styles.words}>
          {title && <AppText kind="strong">{title}</AppText>}
          {message && <AppText kind="note">{message}</AppText>}
        </View>
        {actions.length > 0 && (
          <Row wraps gap={space.xl} rowGap={0} style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} kind="link" compact {...action} />
            ))}
          </Row>
        )}
      </Fill>
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    paddingVertical: 13,
    paddingHorizontal: space.l,
    borderRadius: corner.l,
  },
  words: { gap: 2, minHeight: 20, justifyContent: 'center' },
  actions: { marginBottom: -10 },
});

export default Notice;
