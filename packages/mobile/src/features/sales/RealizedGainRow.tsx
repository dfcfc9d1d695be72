import type { Decimal } from '@fineweight/core/common/decimal';
import type { ReactNode } from 'react';

import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { useAppNavigation } from '../../ui/navigation';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getChangeColor } from '../../ui/tone';
import { Touchable } from '../../ui/Touchable';
import { useBalanceFormat } from '../portfolio/balances';
import { useSales } from './saleMirror';
import { useRealizedGain } from './useRealizedGain';

export interface RealizedGainRowProps {
  /** Left out when the stack is empty. */
  unrealizedGain?: Decimal | null;
}

function GainFigure({ label, gain }: { label: string; gain: Decimal | null }): ReactNode {
  const { formatGain } = useBalanceFormat();
  return (
    <Column fill>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      <Text variant="bodyMedium" color={getChangeColor(gain)} isTabular numberOfLines={1} adjustsFontSizeToFit>
        {formatGain(gain)}
      </Text>
    </Column>
  );
}

/** The Dashboard's card of both gains, which opens Sales. It renders nothing before the first sale. */
export function RealizedGainRow({ unrealizedGain }: RealizedGainRowProps): ReactNode {
  const navigation = useAppNavigation();
  const sales = useSales();
  const { gain } = useRealizedGain(sales);
  if (sales.length === 0) return null;

  return (
    <Touchable onPress={() => navigation.navigate('Sales')}>
      <Card>
        <Row gap="md">
          {unrealizedGain !== undefined && <GainFigure label="Unrealized gain" gain={unrealizedGain} />}
          <GainFigure label="Realized gain" gain={gain} />
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Row>
      </Card>
    </Touchable>
  );
}
