import type { QuoteRequestFields } from '@fineweight/core/dealers/quote';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { useState } from 'react';

import { createId } from '@fineweight/core/common/id';
import { requestQuoteContract } from '@fineweight/core/dealers/contracts';
import { useCallable } from '../../../services/backend/useCallable';
import { useAppNavigation } from '../../../ui/navigation';
import { useRequestPushPermission } from '../../notifications/useRequestPushPermission';
import { QuoteRequestFormView } from './QuoteRequestFormView';

export function QuoteRequestFormScreen({ route }: RouteProps<'QuoteRequestForm'>): ReactNode {
  const { dealerId, businessName } = route.params;
  const navigation = useAppNavigation();
  const requestQuote = useCallable(requestQuoteContract);
  const requestPushPermission = useRequestPushPermission();
  const [quoteId] = useState(createId);

  async function sendRequest(fields: QuoteRequestFields): Promise<void> {
    const { conversationId } = await requestQuote({ ...fields, quoteId, dealerId });
    navigation.replace('Conversation', { conversationId });
    void requestPushPermission();
  }

  return <QuoteRequestFormView businessName={businessName} onSubmit={sendRequest} />;
}
