import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';

// The client logs every denied request, and these tests deny requests on purpose.
setLogLevel('silent');

const environment = await initializeTestEnvironment({
  projectId: process.env.GCLOUD_PROJECT,
  firestore: { rules: readFileSync(new URL('../../../../firestore.rules', import.meta.url), 'utf8') },
});

afterAll(() => environment.cleanup());

/** Returns a client that is subject to the rules, signed in as `uid` or signed out when `uid` is null. */
export function connectAs(uid) {
  return (uid === null ? environment.unauthenticatedContext() : environment.authenticatedContext(uid)).firestore();
}

/** Runs a `QuerySpec` from core as `uid`, to check that the rules admit the app's real queries. */
export function runQueryAs(uid, { path, isCollectionGroup, filters = [], orderBy = [], limit }) {
  const client = connectAs(uid);
  let query = isCollectionGroup ? client.collectionGroup(path) : client.collection(path);
  for (const filter of filters) query = query.where(...filter);
  for (const order of orderBy) query = query.orderBy(...order);
  return query.limit(limit).get();
}
