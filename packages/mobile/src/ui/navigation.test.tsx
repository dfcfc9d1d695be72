import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync } from '@testing-library/react-native';

import { useAppNavigation } from './navigation';

const Stack = createNativeStackNavigator();

/** Opens Home, List and Form, and returns the navigation that Form received. */
async function openForm() {
  const container = createNavigationContainerRef();
  const onFormRender = jest.fn();
  const EmptyScreen = () => null;
  function FormScreen() {
    onFormRender(useAppNavigation());
    return null;
  }
  await renderAsync(
    <NavigationContainer
      ref={container}
      initialState={{ routes: [{ name: 'Home' }, { name: 'List' }, { name: 'Form' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={EmptyScreen} />
        <Stack.Screen name="List" component={EmptyScreen} />
        <Stack.Screen name="Form" component={FormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const getRouteNames = () => container.getRootState().routes.map(({ name }) => name);
  return { navigation: onFormRender.mock.lastCall[0], getRouteNames };
}

describe('useAppNavigation', () => {
  it.each(['goBack', 'replace'])('ignores %s from a screen that has closed', async (methodName) => {
    const { navigation, getRouteNames } = await openForm();
    await act(async () => navigation.goBack());
    await act(async () => navigation[methodName]('Home'));
    expect(getRouteNames()).toEqual(['Home', 'List']);
  });
});
