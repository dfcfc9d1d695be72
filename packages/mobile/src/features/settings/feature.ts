import type { Feature } from '../../ui/navigation';

export const settingsFeature: Feature = {};
