import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ResetPassword from '../account/ResetPassword';
import SignIn from '../account/SignIn';
import SignUp from '../account/SignUp';
import Welcome from '../account/Welcome';
import Navigation, { NO_HEADER } from './Navigation';

const Stack = createNativeStackNavigator();

const AccountStack = () => (
  <Navigation home="Welcome">
    <Stack.Navigator screenOptions={NO_HEADER}>
      <Stack.Screen name="Welcome" component={Welcome} />
      <Stack.Screen name="SignUp" component={SignUp} />
      <Stack.Screen name="SignIn" component={SignIn} />
      <Stack.Screen name="ResetPassword" component={ResetPassword} />
    </Stack.Navigator>
  </Navigation>
);

export default AccountStack;
