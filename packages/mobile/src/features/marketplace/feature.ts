import type { Feature } from '../../ui/navigation';

import Store from 'lucide-react-native/icons/store';

import { MarketplaceScreen } from './browse/MarketplaceScreen';
import { ListingDetailScreen } from './detail/ListingDetailScreen';
import { ListingFormScreen } from './form/ListingFormScreen';
import { ListingLinkHandler } from './ListingLinkHandler';
import { MyListingsScreen } from './myListings/MyListingsScreen';
import { MemberProfileScreen } from './profile/MemberProfileScreen';

declare global {
  interface AppRoutes {
    ListingDetail: { listingId: string };
    /** `listingId` edits that listing. Without it the form creates one, prefilled from `holdingId` if given. */
    ListingForm: { listingId?: string; holdingId?: string };
    MemberProfile: { uid: string };
    MyListings: undefined;
  }
}

export const marketplaceFeature: Feature = {
  tab: { name: 'Marketplace', icon: Store, component: MarketplaceScreen },
  screens: {
    ListingDetail: { component: ListingDetailScreen },
    ListingForm: { component: ListingFormScreen },
    MemberProfile: { component: MemberProfileScreen },
    MyListings: { component: MyListingsScreen },
  },
  SessionTasks: ListingLinkHandler,
};
