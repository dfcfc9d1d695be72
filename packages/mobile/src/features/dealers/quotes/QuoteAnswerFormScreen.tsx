import type { QuoteAnswerFields } from '@fineweight/core/dealers/quote';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { answerQuoteContract } from '@fineweight/core/dealers/contracts';
import { useCallable } from '../../../services/backend/useCallable';
import { useAppNavigation } from '../../../ui/navigation';
import { useSubmissionId } from '../../messages/useSubmissionId';
import { QuoteAnswerFormView } from './QuoteAnswerFormView';

export function QuoteAnswerFormScreen({ route }: RouteProps<'QuoteAnswerForm'>): ReactNode {
  const { quote } = route.params;
  const navigation = useAppNavigation();
  const answerQuote = useCallable(answerQuoteContract);
  const getAnswerId = useSubmissionId();

  async function sendAnswer(fields: QuoteAnswerFields): Promise<void> {
    await answerQuote({ ...fields, quoteId: quote.id, answerId: getAnswerId(fields) });
    if (navigation.isFocused()) navigation.goBack();
  }

  return <QuoteAnswerFormView request={quote} onSubmit={sendAnswer} />;
}
