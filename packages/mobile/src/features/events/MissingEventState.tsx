import type { ReactNode } from 'react';

import CalendarX from 'lucide-react-native/icons/calendar-x';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useAppNavigation } from '../../ui/navigation';

export function MissingEventState(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState icon={CalendarX} title="This show is no longer listed" message="It may have been cancelled.">
      <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
