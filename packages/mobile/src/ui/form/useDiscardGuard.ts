import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { usePrompts } from '../prompts';

export interface GuardedFormState {
  isDirty: boolean;
  isSubmitting: boolean;
}

/** Asks before a screen with unsaved changes is left. Navigating from the submit handler passes freely. */
export function useDiscardGuard({ isDirty, isSubmitting }: GuardedFormState): void {
  const navigation = useNavigation();
  const { confirmAction } = usePrompts();

  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    Keyboard.dismiss();
    const isConfirmed = await confirmAction({
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
