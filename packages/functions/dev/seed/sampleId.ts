import { v5 } from 'uuid';

/** Derives a stable UUID from `name`, so that seeding twice overwrites instead of duplicating. */
export function getSampleId(name: string): string {
  return v5(name, v5.URL);
}
