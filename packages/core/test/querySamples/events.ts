import {
  createEventRemindersQuery,
  createPastEventsQuery,
  createSavedEventsQuery,
  createUpcomingEventsByIdQuery,
  createUpcomingEventsQuery,
} from '../../src/events/queries';

const TODAY = '2027-01-11';

export const querySamples = {
  createUpcomingEventsQuery: [createUpcomingEventsQuery(TODAY), createUpcomingEventsQuery(TODAY, 'Denver')],
  createPastEventsQuery: [createPastEventsQuery(TODAY)],
  createUpcomingEventsByIdQuery: [createUpcomingEventsByIdQuery(TODAY, ['id'])],
  createSavedEventsQuery: [createSavedEventsQuery('uid')],
  createEventRemindersQuery: [createEventRemindersQuery('uid')],
};

export const unindexedFields = ['events.description'];
