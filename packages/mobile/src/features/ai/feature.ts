import type { Feature } from '../../ui/navigation';

export const aiFeature: Feature = {};
