import type { CallableContract } from '../common/callable';

import { z } from 'zod';

import { idSchema } from '../common/id';
import { wishFieldsSchema } from './wishItem';

const saveWishItemSchema = z.object({ wishId: idSchema, fields: wishFieldsSchema });

/** Creates the wish, or replaces its fields. */
export const saveWishItemContract: CallableContract<typeof saveWishItemSchema, null> = {
  name: 'saveWishItem',
  requestSchema: saveWishItemSchema,
};
