import type { ReactNode } from 'react';
import type { RouteProps } from '../../ui/navigation';

import { getAiRequestsPath } from '@fineweight/core/ai/aiRequest';
import { deleteAiRequestContract } from '@fineweight/core/ai/contracts';
import { assessCounterfeitRisk } from '@fineweight/core/ai/counterfeitResult';
import { useCallable } from '../../services/backend/useCallable';
import { useRefetch } from '../../services/backend/useFetchedData';
import { useAppNavigation } from '../../ui/navigation';
import { usePrompts } from '../../ui/prompts';
import { CounterfeitResultView } from './counterfeit/CounterfeitResultView';
import { IdentifyResultView } from './identify/IdentifyResultView';
import { PriceResultView } from './price/PriceResultView';

export function AiResultScreen({ route }: RouteProps<'AiResult'>): ReactNode {
  const { request } = route.params;
  const navigation = useAppNavigation();
  const { confirmAction } = usePrompts();
  const deleteAiRequest = useCallable(deleteAiRequestContract);
  const refetch = useRefetch();

  async function deleteResult(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this result?',
      message: "It leaves your history. You don't get the request back.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAiRequest({ requestId: request.id });
    refetch(getAiRequestsPath(request.userId));
    navigation.goBack();
  }

  switch (request.tool) {
    case 'identify':
      return <IdentifyResultView result={request.result} photoUrls={request.inputPhotoUrls} onDelete={deleteResult} />;
    case 'price':
      return <PriceResultView result={request.result} onDelete={deleteResult} />;
    case 'counterfeit':
      return (
        <CounterfeitResultView result={request.result} photoUrls={request.inputPhotoUrls} onDelete={deleteResult} />
      );
  }
}

/** A counterfeit check of measurements alone. It runs on the phone and is not stored. */
export function MeasurementResultScreen({ route }: RouteProps<'MeasurementResult'>): ReactNode {
  return <CounterfeitResultView result={assessCounterfeitRisk(route.params.measurements, null)} />;
}
