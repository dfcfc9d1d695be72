export { createListing } from './createListing';
export { refreshListingsOnProfileUpdate, refreshListingsOnReputationUpdate } from './listingSeller';
export { deleteListing, markListingSold, updateListing } from './manageListing';
export { searchListings } from './searchListings';
