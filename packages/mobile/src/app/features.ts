import type { Feature } from '../ui/navigation';

import { accountFeature } from '../features/account/feature';
import { adminFeature } from '../features/admin/feature';
import { aiFeature } from '../features/ai/feature';
import { communityFeature } from '../features/community/feature';
import { csvFeature } from '../features/csv/feature';
import { dealersFeature } from '../features/dealers/feature';
import { eventsFeature } from '../features/events/feature';
import { favoritesFeature } from '../features/favorites/feature';
import { marketplaceFeature } from '../features/marketplace/feature';
import { marketsFeature } from '../features/markets/feature';
import { membershipFeature } from '../features/membership/feature';
import { messagesFeature } from '../features/messages/feature';
import { newsFeature } from '../features/news/feature';
import { notificationsFeature } from '../features/notifications/feature';
import { photosFeature } from '../features/photos/feature';
import { portfolioFeature } from '../features/portfolio/feature';
import { salesFeature } from '../features/sales/feature';
import { settingsFeature } from '../features/settings/feature';

/** Tabs appear in this order. */
export const FEATURES: Feature[] = [
  portfolioFeature,
  marketsFeature,
  marketplaceFeature,
  messagesFeature,
  settingsFeature,
  membershipFeature,
  photosFeature,
  notificationsFeature,
  newsFeature,
  eventsFeature,
  favoritesFeature,
  dealersFeature,
  communityFeature,
  adminFeature,
  accountFeature,
  aiFeature,
  csvFeature,
  salesFeature,
];
