import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useLeaveGuard } from './useLeaveGuard';

const Stack = createNativeStackNavigator();
const Blank = () => null;

function openEditedForm() {
  const app = createNavigationContainerRef();
  const form = {};

  function Form({ navigation }) {
    const guard = useLeaveGuard(true);
    form.discard = guard.dialog.onConfirm;
    form.finishSaving = () => guard.leave(navigation.goBack);
    return null;
  }

  const routes = [{ name: 'Home' }, { name: 'Group' }, { name: 'Form' }];
  render(
    <NavigationContainer ref={app} initialState={{ routes }}>
      <Stack.Navigator>
        <Stack.Screen name="Home" component={Blank} />
        <Stack.Screen name="Group" component={Blank} />
        <Stack.Screen name="Form" component={Form} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return { app, form };
}

test('a form with changes stays until they are discarded', () => {
  const { app, form } = openEditedForm();
  act(() => app.goBack());
  expect(app.getCurrentRoute().name).toBe('Form');
  act(form.discard);
  expect(app.getCurrentRoute().name).toBe('Group');
});

test('a saved form closes without asking', () => {
  const { app, form } = openEditedForm();
  act(form.finishSaving);
  expect(app.getCurrentRoute().name).toBe('Group');
});

test('a save that ends after its form was left closes no other screen', () => {
  const { app, form } = openEditedForm();
  act(() => app.goBack());
  act(form.discard);
  act(form.finishSaving);
  expect(app.getCurrentRoute().name).toBe('Group');
});
