import type { ReactNode } from 'react';

import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { ActivityIndicator } from 'react-native';

import { formatDate } from '../../ui/formatDate';
import { ListRow } from '../../ui/ListRow';
import { useAppNavigation } from '../../ui/navigation';
import { Tag } from '../../ui/Tag';
import { useTheme } from '../../ui/theme';
import { usePendingAction } from '../../ui/usePendingAction';
import { useSession } from '../auth/session';
import { describePaidPeriod } from './describePaidPeriod';
import { usePlan } from './usePlan';
import { useRestorePurchases } from './useRestorePurchases';

/** The membership rows of Settings: the plan with Upgrade or Manage, and Restore. */
export function MembershipRows(): ReactNode {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { planRenewsAt } = useSession().user;
  const plan = usePlan();
  const restore = usePendingAction(useRestorePurchases());

  if (plan === 'premium') {
    return (
      <ListRow
        icon={Crown}
        title="Premium"
        subtitle={describePaidPeriod(planRenewsAt)}
        trailing={<Tag label="Manage" tone="accent" />}
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }

  return (
    <>
      <ListRow
        icon={Crown}
        title="Free plan"
        subtitle={planRenewsAt === null ? 'See what Premium adds' : `Premium ended ${formatDate(planRenewsAt)}`}
        trailing={<Tag label="Upgrade" tone="accent" />}
        onPress={() => navigation.navigate('Paywall')}
      />
      <ListRow
        icon={RotateCcw}
        title="Restore purchases"
        trailing={restore.isPending ? <ActivityIndicator color={colors.textMuted} /> : null}
        onPress={restore.run}
      />
    </>
  );
}
