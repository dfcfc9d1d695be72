import type { Feature } from '../../ui/navigation';

import { AdminEventsScreen } from './editor/AdminEventsScreen';
import { EventFormScreen } from './editor/EventFormScreen';
import { EventDetailScreen } from './EventDetailScreen';
import { EventReminderSync } from './EventReminderSync';
import { EventsScreen } from './EventsScreen';

declare global {
  interface AppRoutes {
    Events: undefined;
    EventDetail: { eventId: string };
    AdminEvents: undefined;
    /** `eventId` edits that event. Without it the form adds one. */
    EventForm: { eventId?: string };
  }
}

export const eventsFeature: Feature = {
  screens: {
    Events: { component: EventsScreen },
    EventDetail: { component: EventDetailScreen },
    AdminEvents: { component: AdminEventsScreen },
    EventForm: { component: EventFormScreen },
  },
  SessionTasks: EventReminderSync,
};
