import type { Feature } from '../../ui/navigation';

export const newsFeature: Feature = {};
