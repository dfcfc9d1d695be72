import type { Measurements } from '@fineweight/core/ai/measurements';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { checkCounterfeitContract } from '@fineweight/core/ai/contracts';
import { useCallable } from '../../../services/backend/useCallable';
import { useAppNavigation } from '../../../ui/navigation';
import { useUploadPhotos } from '../../photos/useUploadPhotos';
import { useAiTool } from '../useAiTool';
import { CounterfeitView } from './CounterfeitView';

export function CounterfeitScreen({ route }: RouteProps<'AiCounterfeit'>): ReactNode {
  const navigation = useAppNavigation();
  const { blocker, submitRequest } = useAiTool();
  const uploadPhotos = useUploadPhotos();
  const checkCounterfeit = useCallable(checkCounterfeitContract);

  function checkWithPhotos(measurements: Measurements, photoUris: string[]): Promise<void> {
    return submitRequest({ measurements, photoUris }, async (requestId) =>
      checkCounterfeit({ requestId, measurements, photoUrls: await uploadPhotos(photoUris) }),
    );
  }

  return (
    <CounterfeitView
      key={route.params?.formKey}
      blocker={blocker}
      onCheckMeasurements={(measurements) => navigation.navigate('MeasurementResult', { measurements })}
      onCheckWithPhotos={checkWithPhotos}
    />
  );
}
