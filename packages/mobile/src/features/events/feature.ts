import type { Feature } from '../../ui/navigation';

export const eventsFeature: Feature = {};
