import type { Feature } from '../../ui/navigation';

export const photosFeature: Feature = {};
