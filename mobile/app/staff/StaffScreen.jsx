import { useNavigation } from '@react-navigation/native';
import { RefreshControl } from 'react-native';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { useTheme } from '../../context/ThemeContext';
import { useRefresh } from '../../data/me';
import { useAction } from '../../utils/useAction';

/** A page of what others change meanwhile, so it can be refreshed by a pull or a button. */
const StaffScreen = ({ eyebrow, title, summary, ...props }) => {
  const navigation = useNavigation();
  const theme = useTheme();
  const { busy, run } = useAction(useRefresh());
  const action = (
    <IconButton icon="refresh" label="Refresh" tone={busy ? 'accent' : 'secondary'} onPress={run} />
  );
  return (
    <Screen
      header={<Header {...{ eyebrow, title, summary, action }} onBack={navigation.goBack} />}
      refreshControl={
        <RefreshControl refreshing={busy} tintColor={theme.secondary} onRefresh={run} />
      }
      {...props}
    />
  );
};

export default StaffScreen;
