import type { Feature } from '../../ui/navigation';

export const adminFeature: Feature = {};
