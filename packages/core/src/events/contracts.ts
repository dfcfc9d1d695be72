import type { CallableContract } from '../common/callable';

import { z } from 'zod';

import { idSchema } from '../common/id';
import { eventFieldsSchema } from './event';

const eventIdSchema = z.object({ eventId: idSchema });
const writeEventSchema = eventIdSchema.extend({ fields: eventFieldsSchema });
const setEventReminderSchema = eventIdSchema.extend({ isEnabled: z.boolean() });

/** Creates the event, or replaces its fields. */
export const writeEventContract: CallableContract<typeof writeEventSchema, null> = {
  name: 'writeEvent',
  requestSchema: writeEventSchema,
};

export const deleteEventContract: CallableContract<typeof eventIdSchema, null> = {
  name: 'deleteEvent',
  requestSchema: eventIdSchema,
};

export const setEventReminderContract: CallableContract<typeof setEventReminderSchema, null> = {
  name: 'setEventReminder',
  requestSchema: setEventReminderSchema,
};
