import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { Provider } from 'jotai';
import { Linking, Text } from 'react-native';

import { AppError } from '@fineweight/core/common/appError';
import { createId } from '@fineweight/core/common/id';
import { createListingLink } from '@fineweight/core/marketplace/listingLink';
import { getPhotoUrl } from '@fineweight/core/photos/photoUrl';
import { createTestListingFields } from '@fineweight/core/test/listingFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { listingDraftsAtom } from './form/listingDrafts';
import { NewListingForm } from './form/NewListingForm';
import { ListingLinkHandler } from './ListingLinkHandler';

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('NewListingForm', () => {
  const FIELDS = createTestListingFields({ photoUrls: [getPhotoUrl('0'.repeat(32))] });

  function renderForm(onPublish = jest.fn()) {
    return renderScreen(<NewListingForm initialFields={FIELDS} onPublish={onPublish} onPublished={jest.fn()} />);
  }

  it('updates the premium as the price is typed', async () => {
    await renderForm();
    await userEvent.paste(screen.getByLabelText('Asking price'), '4428.56');
    expect(screen.getByText('+5.00% over spot')).toBeOnTheScreen();
  });

  it('asks for no price for a trade', async () => {
    await renderForm();
    await userEvent.press(screen.getByRole('radio', { name: 'Trade' }));
    expect(screen.queryByLabelText('Asking price')).toBeNull();
  });

  it('retries a failed publish with the same id and input', async () => {
    const onPublish = jest.fn().mockRejectedValueOnce(new AppError('offline', ''));
    await renderForm(onPublish);
    await userEvent.paste(screen.getByLabelText('Description'), 'In its capsule');
    await userEvent.press(getButton('Publish'));
    await screen.findByText(/You're offline/);
    await userEvent.press(getButton('Publish'));
    const expectedCall = [onPublish.mock.calls[0][0], { ...FIELDS, description: 'In its capsule' }];
    expect(onPublish.mock.calls).toEqual([expectedCall, expectedCall]);
  });

  it('publishes once on a double tap', async () => {
    const onPublish = jest.fn(() => new Promise(() => {}));
    await renderForm(onPublish);
    await userEvent.press(getButton('Publish'));
    await userEvent.press(getButton('Publish'));
    expect(onPublish).toHaveBeenCalledTimes(1);
  });

  it('deletes the draft once it is published', async () => {
    const { store } = await renderForm();
    await userEvent.paste(screen.getByLabelText('Description'), 'In its capsule');
    await userEvent.press(getButton('Publish'));
    expect(store.get(listingDraftsAtom)).toEqual({});
  });
});

describe('ListingLinkHandler', () => {
  const Stack = createNativeStackNavigator();
  const listingId = createId();

  function renderHandler() {
    return renderAsync(
      <Provider>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
            <Stack.Screen name="ListingDetail">{({ route }) => <Text>{route.params.listingId}</Text>}</Stack.Screen>
          </Stack.Navigator>
          <ListingLinkHandler />
        </NavigationContainer>
      </Provider>,
    );
  }

  it('opens the link that launched the app', async () => {
    Linking.getInitialURL.mockResolvedValue(createListingLink(listingId));
    await renderHandler();
    expect(await screen.findByText(listingId)).toBeOnTheScreen();
  });

  it('opens a link that arrives while the app runs', async () => {
    Linking.getInitialURL.mockResolvedValue(null);
    Linking.addEventListener.mockClear();
    await renderHandler();
    await act(async () => {
      for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url: createListingLink(listingId) });
    });
    expect(screen.getByText(listingId)).toBeOnTheScreen();
  });
});
