import type { ReactNode } from 'react';

import Ban from 'lucide-react-native/icons/ban';

import { Notice } from '../../ui/Notice';
import { useSession } from '../auth/session';

/** A banner that renders nothing unless the user is suspended. */
export function SuspensionNotice(): ReactNode {
  if (useSession().user.status !== 'suspended') return null;
  return (
    <Notice isBanner tone="loss" icon={Ban} message="Your account is suspended. You can look, but not make changes." />
  );
}
