import type { Feature } from '../../ui/navigation';

export const communityFeature: Feature = {};
