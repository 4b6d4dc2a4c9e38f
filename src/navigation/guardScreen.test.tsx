import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Text } from '../components';
import { guardScreen } from './guardScreen';

const Stack = createNativeStackNavigator();
const Home = () => <Text>Home</Text>;

let isBroken;

function Ballot() {
  if (isBroken) {
    throw new Error('A card has no name');
  }
  return <Text>Ballot</Text>;
}

const press = name => fireEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(noop);
  isBroken = true;
  const routes = [{ name: 'Home' }, { name: 'Ballot' }];
  render(
    <NavigationContainer initialState={{ routes }}>
      <Stack.Navigator screenLayout={guardScreen}>
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen name="Ballot" component={Ballot} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
});

afterEach(() => jest.restoreAllMocks());

test('a screen that throws can be tried again', () => {
  expect(screen.getByText('Something went wrong')).toBeVisible();
  isBroken = false;
  press('Try again');
  expect(screen.getByText('Ballot')).toBeVisible();
});

test('a screen that keeps throwing can be left', () => {
  press('Try again');
  press('Back');
  expect(screen.getByText('Home')).toBeVisible();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
