import { getEventPath } from '@fineweight/core/events/event';
import { createTestEvent } from '@fineweight/core/test/eventFixtures';
import { test as baseTest } from './app';
import { firestore } from './server';

/** Adds the `addEvent` fixture. Events are shared by all members, so it deletes its own after the test. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  addEvent: async ({}, provide) => {
    const references = [];
    await provide(async (fieldOverrides) => {
      const event = createTestEvent(fieldOverrides);
      const reference = firestore.doc(getEventPath(event.id));
      references.push(reference);
      await reference.set(event);
      return event;
    });
    await Promise.all(references.map((reference) => reference.delete()));
  },
});
