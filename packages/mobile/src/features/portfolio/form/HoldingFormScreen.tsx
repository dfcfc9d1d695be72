import type { Holding, HoldingFields } from '@fineweight/core/portfolio/holding';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { useState } from 'react';

import { createId } from '@fineweight/core/common/id';
import { getChangedFields } from '@fineweight/core/portfolio/holdingMutation';
import { useAppNavigation } from '../../../ui/navigation';
import { showToast } from '../../../ui/toast';
import { useStartListing } from '../../marketplace/useStartListing';
import { usePlanLimits } from '../../membership/usePlan';
import { useRequirePremium } from '../../membership/useRequirePremium';
import { useHolding, useHoldingStore } from '../holdingStoreContext';
import { MissingHoldingView } from '../MissingHoldingView';
import { useDeleteHolding } from '../useDeleteHolding';
import { HoldingFormView } from './HoldingFormView';

function NewHoldingForm({ initialFields }: { initialFields: Partial<HoldingFields> }): ReactNode {
  const navigation = useAppNavigation();
  const store = useHoldingStore();
  const [holdingId] = useState(createId);
  const limits = usePlanLimits();
  const requirePremium = useRequirePremium();

  async function createHolding(fields: HoldingFields): Promise<void> {
    const isAtLimit = store.getSnapshot().summary.holdingCount >= limits.holdings;
    if (isAtLimit && !(await requirePremium('holdings'))) return;
    await store.createHolding(holdingId, fields);
    showToast('Added to your stack');
    navigation.goBack();
  }

  return <HoldingFormView title="Add holding" initialFields={initialFields} onSave={createHolding} />;
}

function EditHoldingForm({ holdingId }: { holdingId: string }): ReactNode {
  const navigation = useAppNavigation();
  const store = useHoldingStore();
  const holding = useHolding(holdingId);
  const startListing = useStartListing();
  const deleteHolding = useDeleteHolding();
  // Changes are measured from the holding as it was opened, so an edit arriving from another device is kept.
  const [original, setOriginal] = useState<Holding>();
  if (holding && !original) setOriginal(holding);
  if (!original) return <MissingHoldingView isLoading={holding === undefined} />;

  async function saveChanges(changes: Partial<HoldingFields>): Promise<void> {
    if (Object.keys(changes).length > 0 || holding?.syncState === 'invalid')
      await store.updateHolding(holdingId, changes);
    navigation.goBack();
  }

  return (
    <HoldingFormView
      title="Edit holding"
      initialFields={original}
      onListForSale={() => startListing(holdingId)}
      onDelete={async () => {
        // The holding's detail screen, below this one, closes too.
        if (await deleteHolding(original)) navigation.pop(2);
      }}
      onSave={(fields) => saveChanges(getChangedFields(original, fields))}
    />
  );
}

export function HoldingFormScreen({ route }: RouteProps<'HoldingForm'>): ReactNode {
  const { holdingId, initialFields = {} } = route.params;
  return holdingId ? <EditHoldingForm holdingId={holdingId} /> : <NewHoldingForm initialFields={initialFields} />;
}
