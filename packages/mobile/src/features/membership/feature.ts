import type { Feature } from '../../ui/navigation';

export const membershipFeature: Feature = {};
