import type { ReactNode } from 'react';

import { useState } from 'react';

import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useSession } from '../auth/session';

function SuspensionExplanation(): ReactNode {
  const [isOpen, setIsOpen] = useState(true);
  const close = (): void => setIsOpen(false);
  return (
    <Sheet isOpen={isOpen} title="Your account is suspended" onClose={close}>
      <Text color="textMuted">
        A moderator suspended it after a report. Until that's lifted, your listings are hidden and you can't post,
        trade, send messages or sync changes to your stack.
      </Text>
      <Text color="textMuted">You can still see your stack, follow prices, and delete your account in Settings.</Text>
      <Button label="I understand" variant="secondary" onPress={close} />
    </Sheet>
  );
}

/** Opens over any screen when a suspension starts, and at each launch while it lasts. */
export function SuspensionSheet(): ReactNode {
  return useSession().user.status === 'suspended' ? <SuspensionExplanation /> : null;
}
