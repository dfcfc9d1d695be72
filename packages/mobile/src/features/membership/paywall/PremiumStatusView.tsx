import type { EpochMs } from '@fineweight/core/common/time';
import type { ReactNode } from 'react';

import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { describePaidPeriod } from '../describePaidPeriod';
import { PaywallHeading } from './PaywallHeading';
import { PlanComparison } from './PlanComparison';

export interface PremiumStatusViewProps {
  planRenewsAt: EpochMs | null;
  onManage: () => Promise<void>;
}

/** Replaces the offer for a user who already has Premium. */
export function PremiumStatusView({ planRenewsAt, onManage }: PremiumStatusViewProps): ReactNode {
  return (
    <Screen kind="modal" footer={<Button fill label="Manage subscription" variant="secondary" onPress={onManage} />}>
      <PaywallHeading subtitle={describePaidPeriod(planRenewsAt)} />
      <PlanComparison />
      <Text variant="secondary" color="textMuted" align="center">
        Change or cancel in the store account you subscribed with. Your data stays if you leave Premium.
      </Text>
    </Screen>
  );
}
