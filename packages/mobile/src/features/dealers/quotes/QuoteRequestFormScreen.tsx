import type { QuoteRequestFields } from '@fineweight/core/dealers/quote';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { requestQuoteContract } from '@fineweight/core/dealers/contracts';
import { useCallable } from '../../../services/backend/useCallable';
import { useAppNavigation } from '../../../ui/navigation';
import { useSubmissionId } from '../../messages/useSubmissionId';
import { useRequestPushPermission } from '../../notifications/useRequestPushPermission';
import { QuoteRequestFormView } from './QuoteRequestFormView';

export function QuoteRequestFormScreen({ route }: RouteProps<'QuoteRequestForm'>): ReactNode {
  const { dealerId, businessName } = route.params;
  const navigation = useAppNavigation();
  const requestQuote = useCallable(requestQuoteContract);
  const requestPushPermission = useRequestPushPermission();
  const getQuoteId = useSubmissionId();

  async function sendRequest(fields: QuoteRequestFields): Promise<void> {
    const { conversationId } = await requestQuote({ ...fields, quoteId: getQuoteId(fields), dealerId });
    if (navigation.isFocused()) navigation.replace('Conversation', { conversationId });
    void requestPushPermission();
  }

  return <QuoteRequestFormView businessName={businessName} onSubmit={sendRequest} />;
}
