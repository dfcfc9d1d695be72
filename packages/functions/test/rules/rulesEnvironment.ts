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

const clientsByUid = new Map();

/** Returns a client that is subject to the rules, signed in as `uid` or signed out when `uid` is null. */
export function connectAs(uid) {
  if (!clientsByUid.has(uid)) {
    const context = uid === null ? environment.unauthenticatedContext() : environment.authenticatedContext(uid);
    clientsByUid.set(uid, context.firestore());
  }
  return clientsByUid.get(uid);
}

/** `callers` maps names to uids. Returns the names of those for whom the rules allow `sendRequest(uid)`. */
export async function getAllowedCallers(callers, sendRequest) {
  const names = Object.keys(callers);
  const results = await Promise.allSettled(names.map((name) => sendRequest(callers[name])));
  for (const { reason } of results) if (reason && reason.code !== 'permission-denied') throw reason;
  return names.filter((_name, index) => results[index].status === 'fulfilled');
}

/** Runs a `QuerySpec` from core as `uid`, to check that the rules admit the app's real queries. */
export function runQueryAs(uid, { path, isCollectionGroup, filters = [], orderBy = [], limit }) {
  const client = connectAs(uid);
  let query = isCollectionGroup ? client.collectionGroup(path) : client.collection(path);
  for (const filter of filters) query = query.where(...filter);
  for (const order of orderBy) query = query.orderBy(...order);
  return query.limit(limit).get();
}
