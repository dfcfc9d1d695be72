import type { PriceAlert } from '@fineweight/core/markets/priceAlert';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';
import type { PriceAlertActions } from './PriceAlertRow';

import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { MAX_PRICE_ALERTS } from '@fineweight/core/markets/priceAlert';
import { getReadyData } from '../../../services/backend/remoteData';
import { Button, TextButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Notice } from '../../../ui/Notice';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/SectionHeader';
import { ListSkeleton } from '../../../ui/Skeleton';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useNow } from '../../../ui/useNow';
import { PushPermissionNotice } from '../../notifications/PushPermissionNotice';
import { PriceAlertRow } from './PriceAlertRow';

const DELIVERY_MESSAGE =
  'Spot is checked every 15 minutes. An alert reaches this phone while Fineweight is open, or when you next open it.';

export interface PriceAlertsViewProps extends PriceAlertActions {
  alerts: RemoteData<PriceAlert[]>;
  /** False when the price alerts category is turned off in the user's preferences. */
  areNotificationsEnabled: boolean;
  onAdd: () => void;
  onOpenNotificationSettings: () => void;
}

function AlertSection({
  title,
  alerts,
  ...actions
}: PriceAlertActions & { title: string; alerts: PriceAlert[] }): ReactNode {
  const now = useNow();
  if (alerts.length === 0) return null;
  return (
    <Column>
      <SectionHeader title={title} />
      {alerts.map((alert) => (
        <PriceAlertRow key={alert.id} alert={alert} now={now} {...actions} />
      ))}
    </Column>
  );
}

function AlertList({ alerts, ...actions }: PriceAlertActions & { alerts: PriceAlert[] }): ReactNode {
  if (alerts.length === 0) {
    return (
      <EmptyState
        icon={BellRing}
        title="Don't miss your price"
        message="Get told when spot rises above or falls below it."
      />
    );
  }
  return (
    <Column gap="sm" style={styles.list}>
      <AlertSection title="Reached" alerts={alerts.filter(({ status }) => status === 'triggered')} {...actions} />
      <AlertSection title="Watching" alerts={alerts.filter(({ status }) => status === 'armed')} {...actions} />
    </Column>
  );
}

export function PriceAlertsView({
  alerts,
  areNotificationsEnabled,
  onAdd,
  onOpenNotificationSettings,
  ...actions
}: PriceAlertsViewProps): ReactNode {
  const alertCount = getReadyData(alerts)?.length;
  const isAtLimit = alertCount !== undefined && alertCount >= MAX_PRICE_ALERTS;

  const banner = (
    <>
      <OfflineBanner remote={alerts} />
      {areNotificationsEnabled ? (
        Boolean(alertCount) && <PushPermissionNotice />
      ) : (
        <Notice
          isBanner
          tone="warning"
          icon={BellOff}
          message="Price alert notifications are off, so a reached price only shows here."
          trailing={<TextButton label="Change" onPress={onOpenNotificationSettings} />}
        />
      )}
    </>
  );
  const footer = (
    <Column fill gap="sm">
      {isAtLimit && (
        <Text variant="secondary" color="textMuted" align="center">
          {`You have all ${MAX_PRICE_ALERTS} alerts. Delete one to add another.`}
        </Text>
      )}
      <Button label="New alert" icon={Plus} isDisabled={isAtLimit} onPress={onAdd} />
    </Column>
  );

  return (
    <Screen title="Price alerts" layout="flush" banner={banner} footer={alertCount !== undefined && footer}>
      <RemoteContent remote={alerts} skeleton={<ListSkeleton rowCount={4} />}>
        {(items) => (
          <>
            <AlertList alerts={items} {...actions} />
            <Column inset>
              <Notice message={DELIVERY_MESSAGE} />
            </Column>
          </>
        )}
      </RemoteContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: SPACING.lg } });
