import { z } from 'zod';

import { createStoredAtom } from '../services/state/storedAtom';

const themePreferenceSchema = z.enum(['system', 'dark', 'light']);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

export const themePreferenceAtom = createStoredAtom<ThemePreference>({
  key: 'theme.v1',
  scope: 'device',
  schema: themePreferenceSchema,
  defaultValue: 'system',
});
