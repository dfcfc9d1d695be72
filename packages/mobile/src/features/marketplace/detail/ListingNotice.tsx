import type { Listing, ListingStatusReason } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';
import type { NoticeProps } from '../../../ui/Notice';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Handshake from 'lucide-react-native/icons/handshake';
import PackageX from 'lucide-react-native/icons/package-x';

import { Notice } from '../../../ui/Notice';
import { UNAVAILABLE_LISTING_TEXT } from '../formatListing';

/** Only the seller and admins can read a listing that has a status reason. */
const NOTICES_BY_REASON: Record<ListingStatusReason, NoticeProps> = {
  reports: {
    tone: 'warning',
    icon: EyeOff,
    title: 'Hidden while we review it',
    message: 'Several members reported this listing. It returns to the marketplace if a moderator finds nothing wrong.',
  },
  suspension: {
    tone: 'warning',
    icon: EyeOff,
    title: 'Hidden',
    message: "This listing is hidden while the seller's account is suspended.",
  },
  moderator: {
    tone: 'loss',
    icon: PackageX,
    title: UNAVAILABLE_LISTING_TEXT,
    message: 'A moderator removed this listing.',
  },
  seller: { icon: PackageX, title: UNAVAILABLE_LISTING_TEXT, message: 'This listing was deleted.' },
};

export interface ListingNoticeProps {
  listing: Listing;
  isOwn: boolean;
}

/** Explains why a listing cannot be bought. Renders nothing for an available one. */
export function ListingNotice({ listing, isOwn }: ListingNoticeProps): ReactNode {
  if (listing.statusReason) return <Notice isBanner {...NOTICES_BY_REASON[listing.statusReason]} />;
  if (listing.status === 'sold') {
    return <Notice isBanner icon={CircleCheck} title={UNAVAILABLE_LISTING_TEXT} message="This listing has sold." />;
  }
  if (!listing.acceptedOfferId) return null;
  const message = isOwn
    ? 'You accepted an offer. Confirm or cancel the deal in Messages. Until then the listing cannot be edited.'
    : 'The seller has accepted an offer. It becomes available again if that deal falls through.';
  return <Notice isBanner tone="accent" icon={Handshake} title="Deal pending" message={message} />;
}
