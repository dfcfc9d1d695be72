import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppError } from '@fineweight/core/common/appError';
import { MAX_WISH_ITEMS } from '@fineweight/core/favorites/wishItem';
import { createTestListing } from '@fineweight/core/test/listingFixtures';
import { answerPrompt } from '../../../test/answerPrompt';
import { renderScreen } from '../../../test/renderScreen';
import { FavoriteButton } from './FavoriteButton';
import { FavoriteDealerRow, FavoriteListingRow } from './list/FavoriteRows';
import { FavoritesView } from './list/FavoritesView';
import { WishFormView } from './wishList/WishFormView';
import { WishListView } from './wishList/WishListView';

const WISH = { metal: 'gold', form: 'coin', description: 'Sovereigns', maxPrice: null, currency: 'USD' };

function toReady(data) {
  return { status: 'ready', data };
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

describe('FavoritesView', () => {
  async function renderSegment(name) {
    const favorites = ['listing', 'holding'].map((targetType) => ({ id: targetType, targetType }));
    await renderScreen(
      <FavoritesView
        favorites={toReady(favorites)}
        renderFavorite={({ id }) => <Text>Row of {id}</Text>}
        onBrowse={{}}
      />,
    );
    await userEvent.press(screen.getByRole('radio', { name }));
  }

  it('lists only the favorites of the chosen segment', async () => {
    await renderSegment('Items');
    expect(screen.getByText(/^Row of/)).toHaveTextContent('Row of holding');
  });

  it('says how to fill an empty segment', async () => {
    await renderSegment('Dealers');
    expect(screen.getByRole('button', { name: 'Find a dealer' })).toBeOnTheScreen();
  });
});

describe('favorite rows', () => {
  const favorite = { targetId: 'id', listing: { title: 'Old title', metal: 'gold', form: 'coin' } };

  it.each([
    ['an active', toReady(createTestListing()), '$4,315.00'],
    ['a sold', toReady(createTestListing({ status: 'sold' })), 'No longer available'],
    ['a removed', toReady(null), 'No longer available'],
    ['an unloaded', { status: 'error' }, "The price didn't load"],
  ])('describe %s listing', async (_description, remote, text) => {
    await renderScreen(<FavoriteListingRow favorite={favorite} remote={remote} />);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('describe a dealer whose verification was revoked', async () => {
    await renderScreen(<FavoriteDealerRow dealerId="id" remote={toReady(null)} />);
    expect(screen.getByText('No longer in the directory')).toBeOnTheScreen();
  });
});

describe('FavoriteButton', () => {
  it('says that it needs a connection', async () => {
    await renderScreen(<FavoriteButton targetType="holding" targetId="id" />, { isOnline: false });
    await pressButton('Add to favorites');
    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  });
});

describe('WishListView', () => {
  function renderWishList(wishCount) {
    const wishes = Array.from({ length: wishCount }, (_, index) => ({ ...WISH, id: `${index}` }));
    return renderScreen(<WishListView wishes={toReady(wishes)} />);
  }

  it('explains an empty list', async () => {
    await renderWishList(0);
    expect(screen.getByText('What are you hunting for?')).toBeOnTheScreen();
  });

  it('disables adding at the limit', async () => {
    await renderWishList(MAX_WISH_ITEMS);
    expect(screen.getByRole('button', { name: 'Add a wish' })).toBeDisabled();
  });
});

describe('WishFormView', () => {
  it('requires a description', async () => {
    await renderScreen(<WishFormView onSave={jest.fn()} />);
    await pressButton('Save');
    expect(screen.getByText("Say what you're looking for.")).toBeOnTheScreen();
  });

  it('keeps the input for a retry after a failed save', async () => {
    const onSave = jest.fn().mockRejectedValueOnce(new AppError('offline', ''));
    await renderScreen(<WishFormView onSave={onSave} />);
    await userEvent.paste(screen.getByLabelText('Looking for'), 'Sovereigns');
    await pressButton('Save');
    await screen.findByText(/You're offline/);
    await pressButton('Save');
    expect(onSave.mock.calls.map(([fields]) => fields)).toEqual([WISH, WISH]);
  });

  it('saves once on a double tap', async () => {
    const onSave = jest.fn(() => new Promise(() => {}));
    await renderScreen(<WishFormView wish={WISH} onSave={onSave} />);
    await pressButton('Save');
    await pressButton('Save');
    expect(onSave).toHaveBeenCalledTimes(1);
  });

  it('deletes after a confirmation', async () => {
    const onDelete = jest.fn();
    await renderScreen(<WishFormView wish={WISH} onDelete={onDelete} />);
    await pressButton('Delete wish');
    await answerPrompt('Delete');
    expect(onDelete).toHaveBeenCalled();
  });
});
