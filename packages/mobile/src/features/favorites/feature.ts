import type { Feature } from '../../ui/navigation';

export const favoritesFeature: Feature = {};
