import { addDays } from '@fitness-benchmark-tracker/rules';
import Icon from '@react-native-vector-icons/material-design-icons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import ky from 'ky';
import { Calendar } from 'react-native-calendars';
import { Dropdown } from 'react-native-element-dropdown';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Spinner from 'react-native-loading-spinner-overlay';
import { Button, PaperProvider, Text } from 'react-native-paper';
import Animated, {
  FadeInDown,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Svg, { Circle } from 'react-native-svg';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const First = ({ navigation }) => {
  const radius = useSharedValue(10);
  const animatedProps = useAnimatedProps(() => ({ r: radius.get() }));
  return (
    <Animated.View entering={useReducedMotion() ? undefined : FadeInDown}>
      <Svg>
        <AnimatedCircle animatedProps={animatedProps} />
      </Svg>
      <Icon name="trophy" />
      <Calendar />
      <Dropdown data={[]} labelField="name" valueField="id" onChange={() => {}} />
      <Spinner visible={false} />
      <Button onPress={() => navigation.navigate('Second')}>Next</Button>
    </Animated.View>
  );
};
const Second = () => <Text>{addDays('2027-01-06', 1)}</Text>;
const Tabs = () => (
  <Tab.Navigator>
    <Tab.Screen name="First" component={First} />
  </Tab.Navigator>
);

test('a screen that uses every drawing library renders and navigates', async () => {
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PaperProvider>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Second" component={Second} />
            </Stack.Navigator>
          </NavigationContainer>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  fireEvent.press(await screen.findByText('Next'));
  expect(await screen.findByText('2027-01-07')).toBeOnTheScreen();
});

test('ky sends and reads JSON through a given fetch', async () => {
  const echo = async (request) => new Response(await request.text());
  const reply = await ky.post('https://gym.test/echo', { json: { reps: 30 }, fetch: echo }).json();
  expect(reply).toEqual({ reps: 30 });
});
