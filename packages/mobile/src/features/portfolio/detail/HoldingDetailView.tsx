import type { LocalHolding } from '@fineweight/core/portfolio/sync/mutationQueue';
import type { ReactNode } from 'react';
import type { HoldingActionsProps } from './HoldingActions';

import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { METAL_LABELS, PRODUCT_FORM_LABELS } from '@fineweight/core/common/metal';
import { getSpotPerOzt } from '@fineweight/core/markets/prices';
import { valueHolding } from '@fineweight/core/portfolio/valuation';
import { useIsOnline } from '../../../services/connectivity/isOnline';
import { Button, IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { FactStrip, FactTable } from '../../../ui/Facts';
import { formatCalendarDate } from '../../../ui/formatDate';
import { formatExactNumber, formatMoney, formatNumber } from '../../../ui/formatNumber';
import { ItemHeading } from '../../../ui/ItemHeading';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useCurrency } from '../../auth/session';
import { useMarketPrices } from '../../markets/marketPrices';
import { PhotoCarousel } from '../../photos/PhotoCarousel';
import { useBalanceFormat } from '../balances';
import { MeltHeadline } from '../MeltHeadline';
import { HoldingActions } from './HoldingActions';

const SYNC_NOTICES = {
  pending: { tone: 'neutral', icon: CloudUpload, message: "Saved on this phone. It syncs when you're online." },
  limitReached: {
    tone: 'warning',
    icon: TriangleAlert,
    message: 'Saved on this phone only, because your plan is full. Upgrade, or delete a holding to make room.',
  },
  invalid: {
    tone: 'warning',
    icon: TriangleAlert,
    message: "Saved on this phone only, because some details weren't accepted. Edit it and save again.",
  },
} as const;

export interface HoldingDetailViewProps extends HoldingActionsProps {
  holding: LocalHolding;
  favoriteButton: ReactNode;
  onEdit: () => void;
  onDelete: () => Promise<void>;
}

export function HoldingDetailView({
  holding,
  favoriteButton,
  onEdit,
  onDelete,
  ...actions
}: HoldingDetailViewProps): ReactNode {
  const currency = useCurrency();
  const prices = useMarketPrices();
  const { maskText, formatWeight } = useBalanceFormat();
  const valuation = valueHolding(holding, currency, prices);
  const { metal, form, year, mint, quantity, purchasedAt, notes, syncState } = holding;
  const isSending = useIsOnline() && syncState === 'pending';

  return (
    <Screen
      title="Holding"
      actions={
        <>
          {favoriteButton}
          <IconButton label="Delete holding" icon={Trash} onPress={onDelete} />
        </>
      }
      footer={<Button fill label="Edit" icon={Pencil} onPress={onEdit} />}
    >
      {syncState && !isSending && <Notice {...SYNC_NOTICES[syncState]} />}
      <ItemHeading
        item={holding}
        subtitle={[METAL_LABELS[metal], PRODUCT_FORM_LABELS[form], year].filter(Boolean).join(' · ')}
      />
      <MeltHeadline valuation={valuation} />
      <FactStrip
        facts={[
          { label: 'Fine weight', value: formatWeight(valuation.fineOzt) },
          { label: 'Paid per ozt', value: formatMoney(valuation.cost?.div(valuation.fineOzt) ?? null, currency) },
          { label: 'Spot per ozt', value: formatMoney(getSpotPerOzt(metal, currency, prices), currency) },
        ]}
      />
      <PhotoCarousel urls={holding.photoUrls} />
      <FactTable
        facts={[
          { label: 'Quantity', value: maskText(formatNumber(quantity)) },
          { label: 'Unit weight', value: `${formatExactNumber(holding.unitWeight)} ${holding.weightUnit}` },
          { label: 'Purity', value: formatExactNumber(holding.purity) },
          { label: 'Paid', value: maskText(formatMoney(holding.totalCost, holding.costCurrency)) },
          { label: 'Purchased', value: purchasedAt && formatCalendarDate(purchasedAt) },
          { label: 'Mint', value: mint },
        ]}
      />
      {notes ? (
        <Card gap="xs">
          <Text variant="secondary" color="textMuted">
            Notes
          </Text>
          <Text selectable>{notes}</Text>
        </Card>
      ) : null}
      <HoldingActions {...actions} />
    </Screen>
  );
}
