import type { WishFields } from '@fineweight/core/favorites/wishItem';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { useState } from 'react';

import { createId } from '@fineweight/core/common/id';
import { saveWishItemContract } from '@fineweight/core/favorites/contracts';
import { getWishItemPath } from '@fineweight/core/favorites/wishItem';
import { useCallable } from '../../../services/backend/useCallable';
import { useOwnDocuments } from '../../../services/backend/useOwnDocuments';
import { useAppNavigation } from '../../../ui/navigation';
import { useSession } from '../../auth/session';
import { useRequestPushPermission } from '../../notifications/useRequestPushPermission';
import { WishFormView } from './WishFormView';

export function WishFormScreen({ route }: RouteProps<'WishForm'>): ReactNode {
  const { wish } = route.params;
  const navigation = useAppNavigation();
  const { uid } = useSession();
  const saveWishItem = useCallable(saveWishItemContract);
  const { deleteDocument } = useOwnDocuments();
  const requestPushPermission = useRequestPushPermission();
  const [wishId] = useState(() => wish?.id ?? createId());

  async function saveWish(fields: WishFields): Promise<void> {
    await saveWishItem({ wishId, fields });
    void requestPushPermission();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function deleteWish(): Promise<void> {
    await deleteDocument(getWishItemPath(uid, wishId));
    if (navigation.isFocused()) navigation.goBack();
  }

  return <WishFormView wish={wish} onSave={saveWish} onDelete={deleteWish} />;
}
