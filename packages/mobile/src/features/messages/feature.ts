import type { Feature } from '../../ui/navigation';

export const messagesFeature: Feature = {};
