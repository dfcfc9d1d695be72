import type { EventFields } from '@fineweight/core/events/event';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { useState } from 'react';

import { createId } from '@fineweight/core/common/id';
import { writeEventContract } from '@fineweight/core/events/contracts';
import { EVENTS_PATH, getEventPath } from '@fineweight/core/events/event';
import { getReadyData } from '../../../services/backend/remoteData';
import { useCallable } from '../../../services/backend/useCallable';
import { useRefetch } from '../../../services/backend/useFetchedData';
import { useLiveDocument } from '../../../services/backend/useLiveData';
import { useAppNavigation } from '../../../ui/navigation';
import { RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { showToast } from '../../../ui/toast';
import { MissingEventState } from '../MissingEventState';
import { EventFormView } from './EventFormView';

export function EventFormScreen({ route }: RouteProps<'EventForm'>): ReactNode {
  const { eventId } = route.params;
  const navigation = useAppNavigation();
  const [newEventId] = useState(createId);
  const remoteEvent = useLiveDocument(eventId ? getEventPath(eventId) : null);
  const writeEvent = useCallable(writeEventContract);
  const refetch = useRefetch();

  async function saveEvent(fields: EventFields): Promise<void> {
    await writeEvent({ eventId: eventId ?? newEventId, fields });
    refetch(EVENTS_PATH);
    showToast(eventId ? 'Show saved' : 'Show published');
    navigation.goBack();
  }

  if (!eventId) return <EventFormView onSave={saveEvent} />;
  const event = getReadyData(remoteEvent);
  if (event) return <EventFormView storedFields={event} onSave={saveEvent} />;
  return (
    <Screen title="Edit show" layout="flush">
      <RemoteContent remote={remoteEvent}>{() => <MissingEventState />}</RemoteContent>
    </Screen>
  );
}
