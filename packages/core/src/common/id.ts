import { v4 } from 'uuid';
import { z } from 'zod';

/** A client-generated document id. */
export const idSchema = z.uuid();

/** A Firebase uid or a derived document id. The character set keeps it to one path segment. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,255}$/);

export function createId(): string {
  return v4();
}
