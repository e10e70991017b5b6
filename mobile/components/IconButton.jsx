import { corner, TOUCH_SIZE } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, tone = 'text', size = TOUCH_SIZE, bare, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { width: size, height: size }, !bare && styles.well]}
      {...props}
    >
      <Icon name={icon} tone={tone} size={Math.round(size / 2)} />
    </Touchable>
  );
};

const useStyles = themedStyles((theme) => ({
  button: { borderRadius: corner.pill, alignItems: 'center', justifyContent: 'center' },
  well: { backgroundColor: theme.well },
}));

export default IconButton;
