import type { Feature } from '../../ui/navigation';

export const salesFeature: Feature = {};
