import { act, screen, userEvent } from '@testing-library/react-native';
import { httpsCallableFromURL } from 'firebase/functions';

import { AppError } from '@fineweight/core/common/appError';
import { toListingPreview } from '@fineweight/core/marketplace/listing';
import { DEFAULT_SEARCH_CRITERIA } from '@fineweight/core/marketplace/searchCriteria';
import { createTestListing } from '@fineweight/core/test/listingFixtures';
import { answerPrompt } from '../../../test/answerPrompt';
import { createPages } from '../../../test/remoteStates';
import { renderScreen, TEST_UID } from '../../../test/renderScreen';
import { blockedUidsAtom } from '../messages/blockedMembers';
import { MarketplaceScreen } from './browse/MarketplaceScreen';
import { MarketplaceView } from './browse/MarketplaceView';
import { ListingDetailView } from './detail/ListingDetailView';
import { ListingLoader } from './ListingLoader';
import { MyListingsView } from './myListings/MyListingsView';
import { MemberProfileView } from './profile/MemberProfileView';

jest.mock('firebase/functions', () => ({ httpsCallableFromURL: jest.fn() }));

function toReady(data) {
  return { status: 'ready', data };
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('MarketplaceView', () => {
  async function renderMarketplace({ listing = {}, criteria = {}, ...props } = {}, options = {}) {
    const onChangeCriteria = jest.fn();
    const view = (
      <MarketplaceView
        criteria={{ ...DEFAULT_SEARCH_CRITERIA, ...criteria }}
        results={createPages([toListingPreview(createTestListing(listing))])}
        onChangeCriteria={onChangeCriteria}
        {...props}
      />
    );
    await renderScreen(view, options);
    return onChangeCriteria;
  }

  it.each([
    ['a skeleton while loading', { status: 'loading' }, () => screen.getByLabelText('Loading')],
    ['Retry after a failure', { status: 'error', error: new AppError('unexpected', '') }, () => getButton('Retry')],
    ['an invitation when nothing is listed', createPages([]), () => getButton('Create a listing')],
  ])('shows %s', async (_description, results, getElement) => {
    await renderMarketplace({ results });
    expect(getElement()).toBeOnTheScreen();
  });

  it('says that the user is offline', async () => {
    await renderMarketplace({ results: { status: 'loading' } }, { isOnline: false });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('shows the price, premium, title and seller on a card', async () => {
    await renderMarketplace();
    expect(getButton(/Maple/)).toHaveTextContent(/\$4,315\.00\+2\.3%Gold Maple Leaf 1 ozTest seller/);
  });

  it('shows "Trade" for a listing without a price', async () => {
    await renderMarketplace({ listing: { type: 'trade' } });
    expect(screen.getByText('Trade')).toBeOnTheScreen();
  });

  it("keeps the seller's currency when a rate is missing", async () => {
    await renderMarketplace({ listing: { currency: 'EUR' } }, { prices: { spotPrices: {}, fxRates: {} } });
    expect(screen.getByText('€4,315.00')).toBeOnTheScreen();
  });

  it("offers no favorite button on the user's own card", async () => {
    await renderMarketplace({ listing: { sellerId: TEST_UID } });
    expect(screen.queryByLabelText('Add to favorites')).toBeNull();
  });

  it('offers to clear a search without results', async () => {
    const onChangeCriteria = await renderMarketplace({ results: createPages([]), criteria: { text: 'rhodium' } });
    await userEvent.press(getButton('Clear search and filters'));
    expect(onChangeCriteria).toHaveBeenCalledWith(DEFAULT_SEARCH_CRITERIA);
  });

  it('asks for a metal before sorting by premium', async () => {
    const onChangeCriteria = await renderMarketplace();
    await userEvent.press(getButton('Sort by: Newest'));
    await answerPrompt('Lowest premium');
    await answerPrompt('Silver');
    expect(onChangeCriteria).toHaveBeenCalledWith({ sort: 'lowestPremium', metal: 'silver' });
  });

  it('leaves the premium sort when the metal is cleared', async () => {
    const onChangeCriteria = await renderMarketplace({ criteria: { metal: 'gold', sort: 'lowestPremium' } });
    await userEvent.press(screen.getByRole('radio', { name: 'All' }));
    expect(onChangeCriteria).toHaveBeenCalledWith({ metal: null, sort: 'newest' });
  });

  it('refuses a maximum price below the minimum', async () => {
    await renderMarketplace({ criteria: { minPrice: '500' } });
    await userEvent.press(getButton('Filters, 1 applied'));
    await userEvent.paste(screen.getByLabelText('Max price (USD)'), '400');
    await userEvent.press(getButton('Show listings'));
    expect(screen.getByText('Enter at least the minimum.')).toBeOnTheScreen();
  });
});

describe('MarketplaceScreen', () => {
  it('hides the listings of a blocked seller', async () => {
    const listings = ['blocked', 'other'].map((sellerId) => createTestListing({ sellerId, title: `From ${sellerId}` }));
    const response = { items: listings.map(toListingPreview), nextCursor: null };
    httpsCallableFromURL.mockReturnValue(async () => ({ data: response }));
    const { store } = await renderScreen(<MarketplaceScreen />);
    await screen.findByText('From blocked');
    await act(() => store.set(blockedUidsAtom, ['blocked']));
    expect(screen.getByText(/^From /)).toHaveTextContent('From other');
  });
});

describe('ListingDetailView', () => {
  const OWNER_ACTIONS = { onEdit: jest.fn(), onMarkSold: jest.fn(), onDelete: jest.fn(), onRecordSale: null };

  function renderDetail(listing = {}, ownerActions = null) {
    return renderScreen(
      <ListingDetailView listing={createTestListing(listing)} wishes={[]} ownerActions={ownerActions} />,
    );
  }

  function getButtonLabels() {
    return screen.getAllByRole('button').flatMap(({ props }) => props.accessibilityLabel ?? []);
  }

  it('offers Share, Favorite and Report to a buyer', async () => {
    await renderDetail();
    expect(getButtonLabels()).toEqual(['Back', 'Share listing', 'Add to favorites', 'Report listing']);
  });

  it('offers Share, Delete, Edit and Mark sold to the owner', async () => {
    await renderDetail({}, OWNER_ACTIONS);
    expect(getButtonLabels()).toEqual(['Back', 'Share listing', 'Delete listing', 'Edit', 'Mark sold']);
  });

  it('warns about a price far below melt', async () => {
    await renderDetail({ askPrice: '3700' });
    expect(screen.getByText(/usual sign of a fake/)).toBeOnTheScreen();
  });

  it('says that a sold listing is no longer available', async () => {
    await renderDetail({ status: 'sold' });
    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  it('tells the owner why a listing is hidden', async () => {
    await renderDetail({ status: 'hidden', statusReason: 'reports' }, OWNER_ACTIONS);
    expect(screen.getByText(/members reported this listing/)).toBeOnTheScreen();
  });

  it('disables Edit while a deal is pending', async () => {
    await renderDetail({ acceptedOfferId: 'offer' }, OWNER_ACTIONS);
    expect(getButton('Edit')).toBeDisabled();
  });

  it('is replaced by "No longer available" for an unreadable listing', async () => {
    await renderScreen(<ListingLoader remote={toReady(null)} />);
    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });
});

describe('MyListingsView', () => {
  function renderMyListings(openCount, endedListings = []) {
    const openListings = Array.from({ length: openCount }, () => createTestListing());
    return renderScreen(
      <MyListingsView
        openListings={toReady(openListings)}
        endedListings={createPages(endedListings)}
        listingLimit={3}
      />,
    );
  }

  it.each([
    [0, 'Nothing listed'],
    [2, '2 of 3 active listings'],
    [4, /your plan allows 3/],
  ])('with %i open listings says %s', async (openCount, text) => {
    await renderMyListings(openCount);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('says how an ended listing ended', async () => {
    await renderMyListings(0, [createTestListing({ status: 'removed', statusReason: 'moderator' })]);
    await userEvent.press(screen.getByRole('radio', { name: 'Ended' }));
    expect(screen.getByText('Removed by a moderator')).toBeOnTheScreen();
  });
});

describe('MemberProfileView', () => {
  const MEMBER = {
    uid: 'uid',
    displayName: 'bar_hound',
    avatarUrl: null,
    joinedAt: 0,
    dealCount: 0,
    isVerifiedDealer: false,
  };
  const WISHES = [1, 2, 3, 4, 5].map((id) => ({
    id,
    description: `Wish ${id}`,
    metal: 'gold',
    form: 'bar',
    maxPrice: null,
  }));

  function renderProfile(props = {}) {
    return renderScreen(<MemberProfileView member={toReady(MEMBER)} wishes={toReady(WISHES)} {...props} />);
  }

  it('expands a long wish list', async () => {
    await renderProfile();
    await userEvent.press(getButton('Show all 5'));
    expect(screen.getByText('Wish 5')).toBeOnTheScreen();
  });

  it('hides the wish list of a blocked member', async () => {
    await renderProfile({ isBlocked: true });
    expect(screen.queryByText('Wish 1')).toBeNull();
  });

  it("offers no Report on the user's own profile", async () => {
    await renderProfile({ isOwn: true });
    expect(screen.queryByLabelText('Report member')).toBeNull();
  });

  it('shows a deleted account as "Deleted user"', async () => {
    await renderProfile({ member: toReady(null) });
    expect(screen.getByText('Deleted user')).toBeOnTheScreen();
  });
});
