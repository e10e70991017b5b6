import { corner, space, TOUCH_SIZE } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_TONES = { primary: 'onFill', destructive: 'onFill', quiet: 'text', link: 'accent' };

const Button = ({
  label,
  icon,
  kind = 'primary',
  tone = LABEL_TONES[kind],
  compact,
  grows,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, compact && styles.compact, styles[kind], grows && styles.grows]}
      {...props}
    >
      {icon && <Icon name={icon} tone={tone} size={compact ? 16 : 20} />}
      <AppText kind={compact ? 'strong' : 'button'} tone={tone} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = themedStyles((theme) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 54,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: 14,
  },
  compact: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, borderRadius: corner.m },
  primary: { backgroundColor: theme.button },
  destructive: { backgroundColor: theme.destructive },
  quiet: { backgroundColor: theme.well },
  link: { paddingHorizontal: 0 },
  grows: { flexGrow: 1, minWidth: '45%' },
  label: { flexShrink: 1 },
}));

export default Button;
