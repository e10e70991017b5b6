import { corner, space } from '../constants/theme';
import { themedStyles } from '../context/ThemeContext';
import Fill from './Fill';
import Icon from './Icon';
import Touchable from './Touchable';

/** A list row that is ticked, to be acted on with others. `children` are its words. */
const TickRow = ({ checked, children, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={checked} style={styles.row} {...props}>
      <Fill>{children}</Fill>
      <Icon
        name={checked ? 'check-circle' : 'circle-outline'}
        tone={checked ? 'accent' : 'secondary'}
        size={28}
      />
    </Touchable>
  );
};

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
    paddingHorizontal: space.l,
    borderRadius: corner.m,
    backgroundColor: theme.card,
    boxShadow: theme.cardShadow,
  },
}));

export default TickRow;
