import type { Feature } from '../../ui/navigation';

export const csvFeature: Feature = {};
