import type { ReactNode } from 'react';

import { useAtom } from 'jotai';
import { z } from 'zod';

import { metalSchema } from '@fineweight/core/common/metal';
import { priceRangeSchema } from '@fineweight/core/markets/priceSeries';
import { getReadyData } from '../../../services/backend/remoteData';
import { createStoredAtom } from '../../../services/state/storedAtom';
import { useAppNavigation } from '../../../ui/navigation';
import { NewsPreview } from '../../news/NewsPreview';
import { usePriceSeries } from '../usePriceSeries';
import { MarketsView } from './MarketsView';
import { usePriceRefresh } from './usePriceRefresh';

const chartSelectionAtom = createStoredAtom({
  key: 'chartSelection.v1',
  scope: 'device',
  schema: z.object({ metal: metalSchema, range: priceRangeSchema }),
  defaultValue: { metal: 'gold', range: '1D' },
});

export function MarketsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [{ metal, range }, setSelection] = useAtom(chartSelectionAtom);
  const priceRefresh = usePriceRefresh();
  const daySeries = usePriceSeries('1D');
  const series = usePriceSeries(range);
  return (
    <MarketsView
      {...priceRefresh}
      metal={metal}
      range={range}
      series={series}
      dayPoints={getReadyData(daySeries)}
      onSelectMetal={(nextMetal) => setSelection({ metal: nextMetal, range })}
      onChangeRange={(nextRange) => setSelection({ metal, range: nextRange })}
      onOpenAlerts={() => navigation.navigate('PriceAlerts', { metal })}
    >
      <NewsPreview />
    </MarketsView>
  );
}
