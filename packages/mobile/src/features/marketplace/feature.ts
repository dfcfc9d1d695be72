import type { Feature } from '../../ui/navigation';

export const marketplaceFeature: Feature = {};
