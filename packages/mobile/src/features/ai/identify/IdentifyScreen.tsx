import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { identifyItemContract } from '@fineweight/core/ai/contracts';
import { useCallable } from '../../../services/backend/useCallable';
import { useUploadPhotos } from '../../photos/useUploadPhotos';
import { useAiTool } from '../useAiTool';
import { IdentifyView } from './IdentifyView';

export function IdentifyScreen({ route }: RouteProps<'AiIdentify'>): ReactNode {
  const { blocker, submitRequest } = useAiTool();
  const uploadPhotos = useUploadPhotos();
  const identifyItem = useCallable(identifyItemContract);

  function submitPhotos(photoUris: string[]): Promise<void> {
    return submitRequest(photoUris, async (requestId) =>
      identifyItem({ requestId, photoUrls: await uploadPhotos(photoUris) }),
    );
  }

  return <IdentifyView key={route.params?.formKey} blocker={blocker} onSubmit={submitPhotos} />;
}
