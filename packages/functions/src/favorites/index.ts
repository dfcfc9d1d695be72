export { notifyWishMatchesOnListingCreate } from './notifyWishMatches';
export { saveWishItem } from './saveWishItem';
