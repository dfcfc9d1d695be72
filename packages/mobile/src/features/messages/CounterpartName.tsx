import type { ReactNode } from 'react';
import type { Counterpart } from './useCounterpart';

import { Skeleton } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { MemberName } from '../marketplace/MemberName';

export interface CounterpartNameProps {
  counterpart: Counterpart;
}

/** Fills the first line of a list row. */
export function CounterpartName({
  counterpart: { name, isVerifiedDealer, isLoading },
}: CounterpartNameProps): ReactNode {
  return (
    <Column fill>
      {isLoading ? (
        <Skeleton width="50%" height={13} />
      ) : (
        <MemberName variant="bodyMedium" member={{ displayName: name, isVerifiedDealer }} />
      )}
    </Column>
  );
}
