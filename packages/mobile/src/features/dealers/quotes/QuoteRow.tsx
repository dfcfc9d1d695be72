import type { EpochMs } from '@fineweight/core/common/time';
import type { QuoteRequest } from '@fineweight/core/dealers/quote';
import type { ReactNode } from 'react';

import { formatMoney } from '../../../ui/formatNumber';
import { Row } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { useSession } from '../../auth/session';
import { AvatarRow } from '../../messages/AvatarRow';
import { CounterpartName } from '../../messages/CounterpartName';
import { formatListTime } from '../../messages/formatMessageTime';
import { useCounterpart } from '../../messages/useCounterpart';
import { formatQuoteDirection, formatValidity, QUOTE_STATUS_TAGS } from './formatQuote';

export interface QuoteRowProps {
  quote: QuoteRequest;
  now: EpochMs;
  onPress: () => void;
}

export function QuoteRow({ quote, now, onPress }: QuoteRowProps): ReactNode {
  const { requesterId, dealerId, status, answer } = quote;
  const isRequester = requesterId === useSession().uid;
  const counterpart = useCounterpart(isRequester ? dealerId : requesterId, { prefersBusinessName: isRequester });

  return (
    <AvatarRow name={counterpart.name} avatarUrl={counterpart.avatarUrl} onPress={onPress}>
      <Row gap="sm">
        <CounterpartName counterpart={counterpart} />
        <Tag {...QUOTE_STATUS_TAGS[status]} />
      </Row>
      <Text variant="secondary" numberOfLines={1}>
        {quote.items}
      </Text>
      <Text variant="secondary" color="textMuted">
        {`${formatQuoteDirection(quote, isRequester)} · ${formatListTime(quote.createdAt, now)}`}
      </Text>
      {answer && (
        <Text variant="secondary" color="textMuted">
          <Text variant="secondaryMedium" color={status === 'answered' ? 'text' : 'textMuted'} isTabular>
            {formatMoney(answer.amount, answer.currency)}
          </Text>
          {status === 'answered' && ` · ${formatValidity(answer, now)}`}
        </Text>
      )}
    </AvatarRow>
  );
}
