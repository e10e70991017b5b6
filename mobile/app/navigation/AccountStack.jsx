import { createNativeStackNavigator } from '@react-navigation/native-stack';
import About from '../account/About';
import ResetPassword from '../account/ResetPassword';
import SignIn from '../account/SignIn';
import SignUp from '../account/SignUp';
import { TypedContact } from '../account/TypedContact';
import Welcome from '../account/Welcome';
import Navigation, { NO_HEADER } from './Navigation';

const Stack = createNativeStackNavigator();

const AccountStack = () => (
  <TypedContact>
    <Navigation home="Welcome">
      <Stack.Navigator screenOptions={NO_HEADER}>
        <Stack.Screen name="Welcome" component={Welcome} />
        <Stack.Screen name="SignUp" component={SignUp} />
        <Stack.Screen name="SignIn" component={SignIn} />
        <Stack.Screen name="ResetPassword" component={ResetPassword} />
        <Stack.Screen name="About" component={About} />
      </Stack.Navigator>
    </Navigation>
  </TypedContact>
);

export default AccountStack;
