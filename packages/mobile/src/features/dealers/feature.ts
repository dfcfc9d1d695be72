import type { Feature } from '../../ui/navigation';

export const dealersFeature: Feature = {};
