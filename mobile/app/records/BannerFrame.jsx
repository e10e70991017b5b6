import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import { corner, space } from '../../constants/theme';
import { themedStyles } from '../../context/ThemeContext';

/** The tinted card around new PRs, with its Dismiss button in the corner. */
const BannerFrame = ({ onDismiss, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      {children}
      <View style={styles.dismiss}>
        <IconButton bare icon="close" tone="secondary" label="Dismiss banner" onPress={onDismiss} />
      </View>
    </View>
  );
};

const useStyles = themedStyles((theme) => ({
  banner: {
    gap: space.m,
    padding: space.l,
    borderRadius: corner.l,
    backgroundColor: theme.bannerTint,
  },
  dismiss: { position: 'absolute', top: space.xs, right: space.xs },
}));

export default BannerFrame;
