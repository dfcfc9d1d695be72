import type { Feature } from '../../ui/navigation';

export const accountFeature: Feature = {};
