import type { Offer, OfferAction } from '@fineweight/core/messages/offer';
import type { ReactNode } from 'react';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Handshake from 'lucide-react-native/icons/handshake';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useSession } from '../../auth/session';
import { formatOfferTerms, NO_PAYMENTS_TEXT } from './formatOffer';

/** The step after a completed deal: the buyer's holding or the seller's sale. */
export interface DealFollowUp {
  label: string;
  message: string;
  onPress: () => void;
}

export interface DealCardProps {
  /** An accepted or completed offer. */
  offer: Offer;
  counterpartName: string;
  actions: OfferAction[];
  followUp: DealFollowUp | null;
  onAction: (action: OfferAction) => Promise<void>;
}

function describeNextStep({ confirmedUids }: Offer, uid: string, counterpartName: string): string {
  if (confirmedUids.includes(uid)) return `You confirmed. Waiting for ${counterpartName} to confirm.`;
  const instruction = 'Confirm once everything has changed hands.';
  return confirmedUids.length > 0 ? `${counterpartName} has confirmed. ${instruction}` : instruction;
}

/** Follows the newest message, so that the open step stays in view however long the two sides keep talking. */
export function DealCard({ offer, counterpartName, actions, followUp, onAction }: DealCardProps): ReactNode {
  const { uid } = useSession();
  const isCompleted = offer.status === 'completed';
  const title = isCompleted ? 'Deal completed' : 'Deal agreed';

  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="sm">
        <Icon icon={isCompleted ? CircleCheck : Handshake} size={20} color={isCompleted ? 'gain' : 'accentText'} />
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {offer.terms.type === 'price' ? `${title} at ${formatOfferTerms(offer.terms)}` : `${title} as a trade`}
        </Text>
      </Row>
      {isCompleted ? (
        <>
          <Text variant="secondary" color="textMuted">
            {followUp?.message ?? 'You both confirmed, and the listing is marked as sold.'}
          </Text>
          {followUp && <Button label={followUp.label} onPress={followUp.onPress} />}
        </>
      ) : (
        <>
          <Text variant="secondary">{describeNextStep(offer, uid, counterpartName)}</Text>
          <Text variant="secondary" color="textMuted">
            {NO_PAYMENTS_TEXT}
          </Text>
          <Row gap="sm">
            <Button fill label="Cancel deal" variant="secondary" onPress={() => onAction('cancel')} />
            {actions.includes('confirm') && <Button fill label="Confirm deal" onPress={() => onAction('confirm')} />}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.sm }, title: { flex: 1 } });
