import type { QuerySpec } from '@fineweight/core/common/query';
import type { EventReference } from '@fineweight/core/events/event';

import { setEventReminderContract } from '@fineweight/core/events/contracts';
import { getSavedEventPath } from '@fineweight/core/events/event';
import { createEventRemindersQuery, createSavedEventsQuery } from '@fineweight/core/events/queries';
import { getReadyData } from '../../services/backend/remoteData';
import { useCallable } from '../../services/backend/useCallable';
import { useLiveQuery } from '../../services/backend/useLiveData';
import { useOwnDocuments } from '../../services/backend/useOwnDocuments';
import { useSession } from '../auth/session';
import { useRequirePremium } from '../membership/useRequirePremium';
import { useRequestPushPermission } from '../notifications/useRequestPushPermission';

/** A set of events that the user has chosen. */
export interface EventSelection {
  eventIds: string[];
  setSelected: (eventId: string, isSelected: boolean) => Promise<void>;
}

function useEventIds(spec: QuerySpec<EventReference>): string[] {
  return getReadyData(useLiveQuery(spec))?.map(({ eventId }) => eventId) ?? [];
}

export function useSavedEvents(): EventSelection {
  const { uid } = useSession();
  const { saveDocument, deleteDocument } = useOwnDocuments();
  return {
    eventIds: useEventIds(createSavedEventsQuery(uid)),
    setSelected(eventId, isSelected) {
      const path = getSavedEventPath(uid, eventId);
      return isSelected ? saveDocument(path, { eventId, createdAt: Date.now() }) : deleteDocument(path);
    },
  };
}

export function useEventReminders(): EventSelection {
  const { uid } = useSession();
  const setEventReminder = useCallable(setEventReminderContract);
  const requirePremium = useRequirePremium();
  const requestPushPermission = useRequestPushPermission();
  return {
    eventIds: useEventIds(createEventRemindersQuery(uid)),
    async setSelected(eventId, isEnabled) {
      if (isEnabled && !(await requirePremium('eventReminders'))) return;
      await setEventReminder({ eventId, isEnabled });
      if (isEnabled) await requestPushPermission();
    },
  };
}
