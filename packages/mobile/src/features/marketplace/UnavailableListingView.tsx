import type { ReactNode } from 'react';

import PackageX from 'lucide-react-native/icons/package-x';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useAppNavigation } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { UNAVAILABLE_LISTING_TEXT } from './formatListing';

export function UnavailableListingView(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <EmptyState icon={PackageX} title={UNAVAILABLE_LISTING_TEXT} message="This listing has ended or was taken down.">
        <Button
          label="Browse the marketplace"
          variant="secondary"
          onPress={() => navigation.popTo('Tabs', { screen: 'Marketplace' })}
        />
      </EmptyState>
    </Screen>
  );
}
