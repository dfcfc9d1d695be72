import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { httpsCallableFromURL } from 'firebase/functions';

import { renderScreen } from '../../../../test/renderScreen';
import { SavedRepliesView } from './SavedRepliesView';
import { SavedReplyFormScreen } from './SavedReplyFormScreen';

jest.mock('firebase/functions', () => ({ httpsCallableFromURL: jest.fn() }));

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('SavedRepliesView', () => {
  it('explains the feature when there are none', async () => {
    await renderScreen(<SavedRepliesView replies={{ status: 'ready', data: [] }} />);
    expect(screen.getByText('No saved replies')).toBeOnTheScreen();
  });

  it('disables adding at the limit', async () => {
    const replies = Array.from({ length: 20 }, (_, index) => ({ id: `${index}`, text: `Reply ${index}` }));
    await renderScreen(<SavedRepliesView replies={{ status: 'ready', data: replies }} />);
    expect(getButton(/most allowed/)).toBeDisabled();
  });
});

describe('SavedReplyFormScreen', () => {
  async function saveReply(callable) {
    httpsCallableFromURL.mockReturnValue(callable);
    await renderScreen(<SavedReplyFormScreen route={{ params: {} }} />);
    await fireEventAsync.changeText(screen.getByLabelText('Reply'), 'I ship on Mondays.');
    await userEvent.press(getButton('Save'));
  }

  it('repeats the same request after a lost connection', async () => {
    const callable = jest.fn().mockRejectedValue(new Error('Connection lost.'));
    await saveReply(callable);
    await screen.findByText(/Check your connection/);
    await userEvent.press(getButton('Save'));
    expect(callable.mock.calls[1]).toEqual(callable.mock.calls[0]);
  });

  it('saves once for a double tap', async () => {
    const callable = jest.fn(() => new Promise(() => undefined));
    await saveReply(callable);
    await userEvent.press(getButton('Save'));
    expect(callable).toHaveBeenCalledTimes(1);
  });
});
