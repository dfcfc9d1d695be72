import type { KeyValueStorage } from '@fineweight/core/common/keyValueStorage';
import type { Getter, SetStateAction, WritableAtom } from 'jotai';

import { atom } from 'jotai';
import { z } from 'zod';

import { getUserKeyPrefix, parseStoredJson } from '@fineweight/core/common/keyValueStorage';
import { servicesAtom } from '../services';

const STATE_KEY_SEGMENT = 'state/';

export interface StoredAtomOptions<Value> {
  /** Includes the format version, such as `theme.v1`. A new format needs a new key and a migration. */
  key: string;
  /** A `user` value belongs to the signed-in user and is removed on sign-out. */
  scope: 'device' | 'user';
  schema: z.ZodType<Value>;
  defaultValue: NoInfer<Value>;
}

/** Setting the atom resolves once the value is persisted. */
export type StoredAtom<Value> = WritableAtom<Value, [SetStateAction<Value>], Promise<void>>;

/** The JSON text of every stored atom, by storage key. It is read once at start-up, so atoms never suspend. */
export const storedTextsAtom = atom<Record<string, string | null>>({});

export async function readStoredTexts(storage: KeyValueStorage): Promise<Record<string, string | null>> {
  const keys = await storage.getAllKeys();
  return storage.getMany(keys.filter((key) => key.includes(STATE_KEY_SEGMENT)));
}

export function createStoredAtom<Value>({
  key,
  scope,
  schema,
  defaultValue,
}: StoredAtomOptions<Value>): StoredAtom<Value> {
  function getStorageKey(get: Getter): string | null {
    if (scope === 'device') return `device/${STATE_KEY_SEGMENT}${key}`;
    const uid = get(signedInUidAtom);
    return uid && `${getUserKeyPrefix(uid)}${STATE_KEY_SEGMENT}${key}`;
  }

  const textAtom = atom((get) => get(storedTextsAtom)[getStorageKey(get) ?? '']);
  const valueAtom = atom((get) => {
    const result = schema.safeParse(parseStoredJson(get(textAtom)));
    return result.success ? result.data : defaultValue;
  });

  return atom(
    (get) => get(valueAtom),
    async (get, set, update) => {
      const storageKey = getStorageKey(get);
      const value = update instanceof Function ? update(get(valueAtom)) : update;
      const text = JSON.stringify(value);
      if (!storageKey || text === get(textAtom)) return;
      set(storedTextsAtom, (texts) => ({ ...texts, [storageKey]: text }));
      await get(servicesAtom).storage.setMany({ [storageKey]: text });
    },
  );
}

/** The last known uid. It lets the app open on cached data before Firebase Auth has restored the session. */
export const signedInUidAtom: StoredAtom<string | null> = createStoredAtom({
  key: 'signedInUid.v1',
  scope: 'device',
  schema: z.string().nullable(),
  defaultValue: null,
});

/** Removes everything that this device stores for one user. */
export const clearUserDataAtom = atom(null, async (get, set, uid: string) => {
  const { storage, fileSystem } = get(servicesAtom);
  const isUserKey = (key: string): boolean => key.startsWith(getUserKeyPrefix(uid));
  set(storedTextsAtom, (texts) => Object.fromEntries(Object.entries(texts).filter(([key]) => !isUserKey(key))));
  await storage.removeMany((await storage.getAllKeys()).filter(isUserKey));
  await fileSystem.removePath(getUserKeyPrefix(uid));
});
