import type { QuoteRequest } from '@fineweight/core/dealers/quote';
import type { ReactNode } from 'react';

import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { TextButton } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Stack';
import { SubjectHeader } from '../../messages/thread/SubjectHeader';
import { QUOTE_STATUS_TAGS } from './formatQuote';

export interface QuoteHeaderProps {
  quote: QuoteRequest;
  /** Given only for the dealer. The first answer starts from the request's card. */
  onAnswer?: () => void;
  onClose: () => Promise<void>;
}

export function QuoteHeader({ quote, onAnswer, onClose }: QuoteHeaderProps): ReactNode {
  const buttons = (
    <Row gap="md">
      <TextButton label="Close" accessibilityLabel="Close quote request" color="textMuted" onPress={onClose} />
      {onAnswer && quote.answer && <TextButton label="New price" onPress={onAnswer} />}
    </Row>
  );
  return (
    <SubjectHeader
      art={<Icon icon={ReceiptText} color="accentText" />}
      title={quote.items}
      subtitle={`Quote · ${QUOTE_STATUS_TAGS[quote.status].label}`}
      action={quote.status !== 'closed' && buttons}
    />
  );
}
