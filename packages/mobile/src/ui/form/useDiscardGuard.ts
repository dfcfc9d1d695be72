import type { NavigationAction } from '@react-navigation/native';

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { usePrompts } from '../prompts';
import { useIsMounted } from '../useIsMounted';

export interface GuardedFormState {
  isDirty: boolean;
  isSubmitting: boolean;
}

/**
 * The header's and Android's back buttons send an untargeted `GO_BACK`, and iOS's swipe sends a targeted `POP`.
 * `useAppNavigation` sends neither.
 */
function isUserBackAction({ type, target }: NavigationAction): boolean {
  return target ? type === 'POP' : type === 'GO_BACK';
}

/** Asks before a screen with unsaved changes is left. Navigating from the submit handler passes freely. */
export function useDiscardGuard({ isDirty, isSubmitting }: GuardedFormState): void {
  const navigation = useNavigation();
  const { confirmAction } = usePrompts();
  const isMounted = useIsMounted();

  function confirmLeaving(): Promise<boolean> {
    Keyboard.dismiss();
    const texts = isSubmitting
      ? {
          title: 'Still saving',
          message: 'If you leave and it fails, what you entered is lost.',
          confirmLabel: 'Leave',
          cancelLabel: 'Wait',
        }
      : {
          title: 'Discard your changes?',
          message: "What you entered hasn't been saved.",
          confirmLabel: 'Discard',
          cancelLabel: 'Keep editing',
        };
    return confirmAction({ ...texts, isDestructive: true });
  }

  usePreventRemove(isDirty, async ({ data: { action } }) => {
    const isFromSubmitHandler = isSubmitting && !isUserBackAction(action);
    const canLeave = isFromSubmitHandler || (await confirmLeaving());
    // The submit can finish, and close the screen, while the question is open.
    if (canLeave && isMounted()) navigation.dispatch(action);
  });
}
