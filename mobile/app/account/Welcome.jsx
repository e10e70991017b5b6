import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Ring from '../../components/Ring';
import RiseIn from '../../components/RiseIn';
import Screen from '../../components/Screen';
import { space } from '../../constants/theme';
import { useAbout } from '../../data/about';
import SignedOutNotice from './SignedOutNotice';

const Welcome = ({ navigation }) => {
  const { appName } = useAbout();
  const footer = (
    <>
      <Button label="Sign up" onPress={() => navigation.navigate('SignUp')} />
      <Button kind="quiet" label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </>
  );

  return (
    <Screen footer={footer}>
      <SignedOutNotice />
      <View style={styles.middle}>
        <Ring percent={75} size={168}>
          <Icon name="timer-outline" size={64} tone="text" />
        </Ring>
        <RiseIn>
          <AppText kind="eyebrow" tone="secondary" centered>
            {appName}
          </AppText>
          <AppText kind="largeTitle" centered role="heading" aria-level={1}>
            Beat your last quarter
          </AppText>
          <AppText tone="secondary" centered>
            Four movements, one minute each, four times a year. The only score to chase is your own.
          </AppText>
        </RiseIn>
      </View>
      <Button
        kind="link"
        compact
        label="Privacy and support"
        onPress={() => navigation.navigate('About')}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.m,
  },
});

export default Welcome;
