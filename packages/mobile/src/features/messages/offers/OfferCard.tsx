import type { EpochMs } from '@fineweight/core/common/time';
import type { ListingSummary } from '@fineweight/core/marketplace/listing';
import type { OfferContent } from '@fineweight/core/messages/message';
import type { OfferAction, OfferStatus } from '@fineweight/core/messages/offer';
import type { ReactNode } from 'react';
import type { TagProps } from '../../../ui/Tag';

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import TagIcon from 'lucide-react-native/icons/tag';
import { StyleSheet } from 'react-native';

import { Button, TextButton } from '../../../ui/Button';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useMarketPrices } from '../../markets/marketPrices';
import { StaleBadge } from '../../markets/StaleBadge';
import { formatTimeLeft } from '../formatMessageTime';
import { MessageCard } from '../thread/MessageCard';
import { formatOfferTerms, formatPremium } from './formatOffer';

const STATUS_TAGS: Record<OfferStatus, TagProps | undefined> = {
  pending: undefined,
  accepted: { label: 'Accepted', tone: 'gain' },
  completed: { label: 'Completed', tone: 'gain' },
  countered: { label: 'Countered' },
  declined: { label: 'Declined' },
  withdrawn: { label: 'Withdrawn' },
  cancelled: { label: 'Cancelled' },
  expired: { label: 'Expired' },
};

export interface OfferCardProps {
  content: OfferContent;
  status: OfferStatus;
  lot: ListingSummary;
  isOwn: boolean;
  /** Set while the offer is pending. */
  expiresAt: EpochMs | null;
  now: EpochMs;
  /** The actions that the user can take. Countering is possible whenever accepting is. */
  actions: OfferAction[];
  onAction: (action: OfferAction) => Promise<void>;
  onCounter: () => void;
}

function OfferButtons({ actions, onAction, onCounter }: OfferCardProps): ReactNode {
  const canAccept = actions.includes('accept');
  return (
    <Column style={[styles.buttons, canAccept && styles.buttonsWithCounter]}>
      <Row gap="sm">
        {actions.includes('withdraw') && (
          <Button fill label="Withdraw" variant="secondary" onPress={() => onAction('withdraw')} />
        )}
        {actions.includes('decline') && (
          <Button fill label="Decline" variant="secondary" onPress={() => onAction('decline')} />
        )}
        {canAccept && <Button fill label="Accept" onPress={() => onAction('accept')} />}
      </Row>
      {canAccept && <TextButton label="Make a counter-offer" onPress={onCounter} />}
    </Column>
  );
}

export function OfferCard(props: OfferCardProps): ReactNode {
  const { content, status, lot, isOwn, expiresAt, now, actions } = props;
  const { terms, counteredOfferId } = content;
  const prices = useMarketPrices();
  const isPending = status === 'pending';
  const isLive = isPending || status === 'accepted' || status === 'completed';
  const noun = counteredOfferId ? 'Counter-offer' : terms.type === 'trade' ? 'Trade offer' : 'Offer';
  // Today's spot says nothing about an offer that has ended.
  const premium =
    isPending && terms.type === 'price'
      ? formatPremium({ ...lot, askPrice: terms.amount, currency: terms.currency }, prices)
      : null;

  return (
    <MessageCard
      icon={terms.type === 'trade' ? ArrowLeftRight : TagIcon}
      label={isPending && expiresAt ? `${noun} · expires in ${formatTimeLeft(expiresAt, now)}` : noun}
      tag={STATUS_TAGS[status]}
      isOwn={isOwn}
      isHighlighted={isPending}
    >
      <Text variant={terms.type === 'price' ? 'title' : 'body'} color={isLive ? 'text' : 'textMuted'} isTabular>
        {formatOfferTerms(terms)}
      </Text>
      {premium && (
        <Row gap="sm" wrap>
          <Text variant="secondary" color="textMuted" isTabular>
            {premium}
          </Text>
          <StaleBadge />
        </Row>
      )}
      {isPending && actions.length > 0 && <OfferButtons {...props} />}
    </MessageCard>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: SPACING.sm },
  buttonsWithCounter: { marginBottom: -SPACING.md },
});
