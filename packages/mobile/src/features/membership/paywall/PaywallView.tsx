import type { PlanLimits } from '@fineweight/core/membership/plans';
import type { BillingPeriod } from '@fineweight/core/membership/products';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';
import type { Product } from '../../../services/billing/billing';
import type { PurchaseFlow } from './usePurchaseFlow';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PLAN_LIMITS } from '@fineweight/core/membership/plans';
import { getReadyData } from '../../../services/backend/remoteData';
import { useIsOnline } from '../../../services/connectivity/isOnline';
import { useServices } from '../../../services/services';
import { Button, TextButton } from '../../../ui/Button';
import { getErrorMessage } from '../../../ui/errorMessages';
import { useAppNavigation } from '../../../ui/navigation';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { PaywallHeading } from './PaywallHeading';
import { PlanComparison } from './PlanComparison';
import { PERIOD_LABELS, ProductPicker, ProductPickerSkeleton } from './ProductPicker';
import { PurchaseNotice } from './PurchaseNotice';

const LIMIT_REASONS: Record<keyof PlanLimits, string> = {
  holdings: `The free plan has room for ${PLAN_LIMITS.free.holdings} holdings.`,
  activeListings: `You've used all ${PLAN_LIMITS.free.activeListings} of your free listings.`,
  aiRequests: `You've used all ${PLAN_LIMITS.free.aiRequests} of your free AI requests.`,
  communityPosting: 'Posts, comments and likes are part of Premium.',
  csvExport: 'CSV export is part of Premium.',
  savedReplies: 'Saved replies are part of Premium.',
  eventReminders: 'Coin show reminders are part of Premium.',
};

export interface PaywallViewProps {
  /** The limit that opened the Paywall. */
  limit: keyof PlanLimits | undefined;
  products: RemoteData<Product[]>;
  purchaseFlow: PurchaseFlow;
  onRestore: () => Promise<void>;
}

export function PaywallView({ limit, products, purchaseFlow, onRestore }: PaywallViewProps): ReactNode {
  const navigation = useAppNavigation();
  const { links } = useServices();
  const isOnline = useIsOnline();
  const [selectedPeriod, setSelectedPeriod] = useState<BillingPeriod>('yearly');
  const { state, purchaseProduct, activatePurchase } = purchaseFlow;
  const readyProducts = getReadyData(products) ?? [];
  const selectedProduct = readyProducts.find(({ period }) => period === selectedPeriod) ?? readyProducts[0];

  function renderProducts(): ReactNode {
    if (!isOnline) return <Notice tone="warning" icon={WifiOff} message="You're offline. Connect to subscribe." />;
    if (products.status === 'loading') return <ProductPickerSkeleton />;
    if (products.status === 'error') {
      const retryButton = <TextButton label="Retry" onPress={products.retry} />;
      return <Notice icon={CircleAlert} message={getErrorMessage(products.error)} trailing={retryButton} />;
    }
    return (
      <ProductPicker
        products={products.data}
        selectedProduct={selectedProduct}
        isDisabled={['processing', 'pending', 'unrecorded'].includes(state.status)}
        onSelect={({ period }) => setSelectedPeriod(period)}
      />
    );
  }

  function renderLink(title: string, url: string): ReactNode {
    return <TextButton label={title} onPress={() => navigation.navigate('Browser', { url, title })} />;
  }

  function renderAction(): ReactNode {
    if (state.status === 'unrecorded') {
      return (
        <Button label="Activate Premium" isDisabled={!isOnline} onPress={() => activatePurchase(state.purchase)} />
      );
    }
    return (
      <Button
        label={selectedProduct ? `Continue with ${PERIOD_LABELS[selectedProduct.period]}` : 'Continue'}
        isDisabled={!isOnline || !selectedProduct || state.status === 'pending'}
        isBusy={state.status === 'processing'}
        onPress={() => selectedProduct && purchaseProduct(selectedProduct)}
      />
    );
  }

  return (
    <Screen
      kind="modal"
      actions={
        <Row style={styles.restore}>
          <TextButton label="Restore purchases" color="textMuted" onPress={onRestore} />
        </Row>
      }
      footer={
        <Column fill gap="sm">
          <PurchaseNotice state={state} />
          {renderAction()}
        </Column>
      }
    >
      <PaywallHeading subtitle={limit ? LIMIT_REASONS[limit] : 'More room for your stack and your trades.'} />
      <PlanComparison highlightedLimit={limit} />
      {renderProducts()}
      <Column>
        <Text variant="secondary" color="textMuted" align="center">
          Renews until you cancel in your store account. Your data stays if you leave Premium.
        </Text>
        <Row wrap gap="lg" justify="center">
          {renderLink('Terms of use', links.termsUrl)}
          {renderLink('Privacy policy', links.privacyUrl)}
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ restore: { flexShrink: 1, paddingRight: SPACING.md } });
