import { AppError } from '@fineweight/core/common/appError';
import { deleteEventContract, setEventReminderContract, writeEventContract } from '@fineweight/core/events/contracts';
import { createEventRecord, getEventPath, getEventReminderPath } from '@fineweight/core/events/event';
import { defineAdminCallable, defineCallable } from '../common/callable';
import { getReference, readDocument } from '../common/firebase';
import { assertPlanFeature } from '../common/planFeature';

export const writeEvent = defineAdminCallable(writeEventContract, async (_caller, { eventId, fields }) => {
  await getReference(getEventPath(eventId)).set(createEventRecord(eventId, fields));
  return null;
});

/** Saved events and reminders hold only the id, so they stop resolving without a write of their own. */
export const deleteEvent = defineAdminCallable(deleteEventContract, async (_caller, { eventId }) => {
  await getReference(getEventPath(eventId)).delete();
  return null;
});

export const setEventReminder = defineCallable(
  setEventReminderContract,
  async ({ uid, user }, { eventId, isEnabled }) => {
    const reference = getReference(getEventReminderPath(uid, eventId));
    if (!isEnabled) {
      await reference.delete();
      return null;
    }

    assertPlanFeature(user, 'eventReminders');
    if (!(await readDocument(getEventPath(eventId)))) {
      throw new AppError('notFound', `Event ${eventId} does not exist.`);
    }
    await reference.set({ eventId, createdAt: Date.now() });
    return null;
  },
);
