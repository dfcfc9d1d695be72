import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Provider } from 'jotai';

import { Button } from '../Button';
import { useAppNavigation } from '../navigation';
import { PromptHost } from '../prompts';
import { ScreenHeader } from '../ScreenHeader';
import { useDiscardGuard } from './useDiscardGuard';

const Stack = createNativeStackNavigator();

function SubmittingForm() {
  const navigation = useAppNavigation();
  useDiscardGuard({ isDirty: true, isSubmitting: true });
  return (
    <>
      <ScreenHeader />
      <Button label="Finish submit" onPress={() => navigation.goBack()} />
    </>
  );
}

/** Presses a button of the form and returns the name of the route that is then on top. */
async function pressInForm(name) {
  const container = createNavigationContainerRef();
  await renderAsync(
    <Provider>
      <NavigationContainer ref={container} initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home">{() => null}</Stack.Screen>
          <Stack.Screen name="Form" component={SubmittingForm} />
        </Stack.Navigator>
      </NavigationContainer>
      <PromptHost />
    </Provider>,
  );
  await userEvent.press(screen.getByRole('button', { name }));
  return container.getCurrentRoute().name;
}

describe('a changed form that is submitting', () => {
  it('asks before the user goes back', async () => {
    expect(await pressInForm('Back')).toBe('Form');
    expect(screen.getByText('Still saving')).toBeOnTheScreen();
  });

  it('lets its submit handler close it', async () => {
    expect(await pressInForm('Finish submit')).toBe('Home');
  });
});
