import { fireEventAsync, screen, userEvent, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { PromptHost } from '../src/ui/prompts';

/** Presses a button of the open prompt and completes its dismissal, which iOS reports after the animation. */
export async function answerPrompt(buttonName) {
  const promptHost = within(screen.UNSAFE_getByType(PromptHost));
  await userEvent.press(await promptHost.findByRole('button', { name: buttonName }));
  await fireEventAsync(promptHost.UNSAFE_getByType(Modal), 'dismiss');
}
