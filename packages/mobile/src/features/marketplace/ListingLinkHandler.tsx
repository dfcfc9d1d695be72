import { atom, useStore } from 'jotai';
import { useEffect } from 'react';
import { Linking } from 'react-native';

import { parseListingLink } from '@fineweight/core/marketplace/listingLink';
import { useAppNavigation } from '../../ui/navigation';

/** The system reports the launch URL for the life of the process, so a later session must not open it again. */
const isLaunchUrlHandledAtom = atom(false);

/** Opens shared listing links, including the one that launched the app. */
export function ListingLinkHandler(): null {
  const navigation = useAppNavigation();
  const store = useStore();

  useEffect(() => {
    function openLink(url: string | null): void {
      const listingId = url && parseListingLink(url);
      if (listingId) navigation.navigate('ListingDetail', { listingId });
    }
    if (!store.get(isLaunchUrlHandledAtom)) void Linking.getInitialURL().then(openLink);
    store.set(isLaunchUrlHandledAtom, true);
    const subscription = Linking.addEventListener('url', ({ url }) => openLink(url));
    return () => subscription.remove();
  }, [navigation, store]);

  return null;
}
