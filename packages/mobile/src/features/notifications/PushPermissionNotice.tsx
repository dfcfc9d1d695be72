import type { ReactNode } from 'react';

import BellOff from 'lucide-react-native/icons/bell-off';

import { useServices } from '../../services/services';
import { TextButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { usePushPermission, useRequestPushPermission } from './useRequestPushPermission';

/** A full-width banner that offers to permit notifications. Renders nothing when they are permitted. */
export function PushPermissionNotice(): ReactNode {
  const { push } = useServices();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (permission === null || permission === 'granted') return null;
  const button =
    permission === 'denied' ? (
      <TextButton label="Open Settings" onPress={() => push.openSystemSettings()} />
    ) : (
      <TextButton label="Turn on" onPress={requestPermission} />
    );
  return (
    <Notice isBanner icon={BellOff} message="Notifications are off on this phone, so you only see badges in the app.">
      {button}
    </Notice>
  );
}
