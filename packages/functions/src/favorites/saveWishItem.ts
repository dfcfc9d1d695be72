import { AppError } from '@fineweight/core/common/appError';
import { saveWishItemContract } from '@fineweight/core/favorites/contracts';
import { createWishItemsQuery } from '@fineweight/core/favorites/queries';
import { getWishItemPath, MAX_WISH_ITEMS } from '@fineweight/core/favorites/wishItem';
import { getWishIndexWord } from '@fineweight/core/favorites/wishMatch';
import { readActiveUser } from '../common/activeUser';
import { runQuery } from '../common/buildQuery';
import { defineSignedInCallable } from '../common/callable';
import { firestore, getReference, readDocument } from '../common/firebase';

export const saveWishItem = defineSignedInCallable(saveWishItemContract, ({ uid }, { wishId, fields }) =>
  firestore.runTransaction(async (transaction) => {
    await readActiveUser(uid, transaction);
    const path = getWishItemPath(uid, wishId);
    const existingWish = await readDocument(path, transaction);
    if (!existingWish && (await runQuery(createWishItemsQuery(uid), transaction)).length >= MAX_WISH_ITEMS) {
      throw new AppError('wishLimitReached', `User ${uid} has ${MAX_WISH_ITEMS} wish items.`);
    }
    transaction.set(getReference(path), {
      ...fields,
      id: wishId,
      userId: uid,
      indexWord: getWishIndexWord(fields.description),
      createdAt: existingWish?.createdAt ?? Date.now(),
    });
    return null;
  }),
);
