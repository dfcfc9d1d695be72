import type { Feature } from '../../ui/navigation';

export const notificationsFeature: Feature = {};
