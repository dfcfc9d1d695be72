import type { EpochMs } from '@fineweight/core/common/time';
import type { QuoteAnswer, QuoteRequestFields } from '@fineweight/core/dealers/quote';
import type { ReactNode } from 'react';

import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TagIcon from 'lucide-react-native/icons/tag';
import { StyleSheet, View } from 'react-native';

import { isQuoteAnswerExpired } from '@fineweight/core/dealers/quote';
import { Button } from '../../../ui/Button';
import { formatMoney } from '../../../ui/formatNumber';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { MessageCard } from '../../messages/thread/MessageCard';
import { formatQuoteDirection, formatValidity } from './formatQuote';

export interface QuoteRequestCardProps {
  request: QuoteRequestFields;
  isOwn: boolean;
  /** Given for the dealer while the request has no answer. */
  onAnswer?: () => void;
}

export function QuoteRequestCard({ request, isOwn, onAnswer }: QuoteRequestCardProps): ReactNode {
  return (
    <MessageCard icon={ReceiptText} label="Quote request" isOwn={isOwn} isHighlighted={Boolean(onAnswer)}>
      <Text selectable variant="bodyMedium">
        {request.items}
      </Text>
      <Text variant="secondary" color="textMuted">
        {formatQuoteDirection(request, isOwn)}
      </Text>
      {onAnswer && (
        <View style={styles.button}>
          <Button label="Send price" onPress={onAnswer} />
        </View>
      )}
    </MessageCard>
  );
}

export interface QuoteAnswerCardProps {
  answer: QuoteAnswer;
  isOwn: boolean;
  /** False once the dealer has answered again or the request is closed. */
  isCurrent: boolean;
  now: EpochMs;
}

export function QuoteAnswerCard({ answer, isOwn, isCurrent, now }: QuoteAnswerCardProps): ReactNode {
  const isValid = isCurrent && !isQuoteAnswerExpired(answer, now);
  return (
    <MessageCard icon={TagIcon} label="Quote" isOwn={isOwn} isHighlighted={isValid}>
      <Text variant="title" color={isValid ? 'text' : 'textMuted'} isTabular>
        {formatMoney(answer.amount, answer.currency)}
      </Text>
      <Text variant="secondary" color="textMuted">
        {isCurrent ? formatValidity(answer, now) : 'No longer holds'}
      </Text>
      {answer.note ? <Text selectable>{answer.note}</Text> : null}
    </MessageCard>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.sm } });
