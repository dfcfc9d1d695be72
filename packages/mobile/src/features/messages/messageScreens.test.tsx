import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { AppError } from '@fineweight/core/common/appError';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@fineweight/core/common/time';
import { withMessage } from '@fineweight/core/messages/conversation';
import { createOffer } from '@fineweight/core/messages/offer';
import {
  createListingConversation,
  createPriceTerms,
  createTestMessage,
  createTextContent,
} from '@fineweight/core/test/messageFixtures';
import { answerPrompt } from '../../../test/answerPrompt';
import { renderScreen, TEST_UID } from '../../../test/renderScreen';
import { BlockedMembersScreen } from './BlockedMembersScreen';
import { MessagesView } from './list/MessagesView';
import { OfferFormView } from './offers/OfferFormView';
import { draftTextsAtom, outboxAtom } from './outbox';
import { ConversationView } from './thread/ConversationView';
import { useOutbox } from './thread/useOutbox';

const CONVERSATION = createListingConversation(TEST_UID);
const SELLER = {
  uid: 'seller',
  name: 'Sam',
  avatarUrl: null,
  isVerifiedDealer: false,
  isDeleted: false,
  isLoading: false,
};
const NOT_SENT = 'Not sent · Tap to retry';

function createPages(items, overrides = {}) {
  return { status: 'ready', data: { items, hasMore: false, hasLoadMoreFailed: false, ...overrides } };
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

function Thread({ messages, deliver, availability = 'available', ...props }) {
  const outbox = useOutbox(CONVERSATION.id, messages, deliver);
  return (
    <ConversationView
      conversation={CONVERSATION}
      counterpart={SELLER}
      listing={{ summary: CONVERSATION.listing, availability }}
      history={createPages(messages)}
      outbox={outbox}
      {...props}
    />
  );
}

function renderThread(props = {}, options = {}) {
  return renderScreen(<Thread messages={[]} {...props} />, options);
}

function renderOffer(offerOverrides = {}, props = {}) {
  const offer = { ...createOffer('offer', 'seller', createPriceTerms(), Date.now() - MINUTE_MS), ...offerOverrides };
  const message = createTestMessage(
    offer.senderId,
    { kind: 'offer', terms: offer.terms, counteredOfferId: null },
    { id: offer.id },
  );
  return renderThread({ conversation: { ...CONVERSATION, offer }, messages: [message], ...props });
}

async function sendText(text) {
  await fireEventAsync.changeText(screen.getByLabelText('Message'), text);
  await fireEventAsync.press(getButton('Send'));
}

describe('MessagesView', () => {
  const conversation = withMessage(CONVERSATION, createTestMessage('seller', createTextContent('It is.')));

  function renderList(conversations, props = {}, options = {}) {
    const view = <MessagesView conversations={conversations} unreadCounts={{}} unsentConversationIds={[]} {...props} />;
    return renderScreen(view, options);
  }

  it('points a user without conversations to the marketplace', async () => {
    await renderList(createPages([]));
    expect(getButton('Browse the marketplace')).toBeOnTheScreen();
  });

  it('says that the user is offline', async () => {
    await renderList({ status: 'loading' }, {}, { isOnline: false });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('offers a retry after an error', async () => {
    await renderList({ status: 'error', error: new Error('Listener failed.') });
    expect(getButton('Retry')).toBeOnTheScreen();
  });

  it('shows the unread count of a conversation', async () => {
    await renderList(createPages([conversation]), { unreadCounts: { [conversation.id]: 7 } });
    expect(await screen.findByText('7')).toBeOnTheScreen();
  });

  it('marks a conversation that holds an unsent message', async () => {
    await renderList(createPages([conversation]), { unsentConversationIds: [conversation.id] });
    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  });
});

describe('ConversationView', () => {
  it('separates days', async () => {
    const messages = [0, DAY_MS].map((ageMs) =>
      createTestMessage('seller', undefined, { createdAt: Date.now() - ageMs }),
    );
    await renderThread({ messages });
    expect(screen.getAllByText(/^(Today|Yesterday) /)).toHaveLength(2);
  });

  it('says that a gone listing is no longer available', async () => {
    await renderThread({ availability: 'unavailable' });
    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  it('has no composer for a deleted user', async () => {
    await renderThread({ counterpart: { ...SELLER, isDeleted: true } });
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('offers to unblock a blocked user', async () => {
    await renderThread({ isBlocked: true });
    expect(getButton('Unblock')).toBeOnTheScreen();
  });

  it('offers to load history again after a failure', async () => {
    await renderThread({
      history: createPages([createTestMessage('seller')], { hasMore: true, hasLoadMoreFailed: true }),
    });
    expect(getButton('Load earlier messages')).toBeOnTheScreen();
  });

  it('stores the text that has not been sent', async () => {
    const { store } = await renderThread();
    await fireEventAsync.changeText(screen.getByLabelText('Message'), 'Could you');
    expect(store.get(draftTextsAtom)).toEqual({ [CONVERSATION.id]: 'Could you' });
  });
});

describe('sending a message', () => {
  const offlineError = new AppError('offline', 'No connection.');

  it('shows it before the server answers', async () => {
    await renderThread({ deliver: () => new Promise(() => undefined) });
    await sendText('Any rim marks?');
    expect(screen.getByText('Any rim marks?')).toBeOnTheScreen();
  });

  it('keeps it on screen between the reply and the snapshot', async () => {
    await renderThread({ deliver: async () => undefined });
    await sendText('Any rim marks?');
    expect(screen.getAllByText(/Any rim marks|Sending|Not sent/)).toHaveLength(1);
  });

  it('starts a message only after the previous one has settled', async () => {
    const deliver = jest.fn(() => new Promise(() => undefined));
    await renderThread({ deliver });
    await sendText('First');
    await sendText('Second');
    expect(deliver).toHaveBeenCalledTimes(1);
  });

  it('sends it once for a double tap', async () => {
    const { store } = await renderThread({ deliver: () => new Promise(() => undefined) });
    await sendText('Any rim marks?');
    await fireEventAsync.press(getButton('Send'));
    expect(store.get(outboxAtom)).toHaveLength(1);
  });

  it('retries a failed message under the same id', async () => {
    const deliver = jest.fn().mockRejectedValueOnce(offlineError);
    await renderThread({ deliver });
    await sendText('Any rim marks?');
    await fireEventAsync.press(getButton(NOT_SENT));
    expect(deliver.mock.calls[1]).toEqual(deliver.mock.calls[0]);
  });

  it('deletes a failed message after a confirmation', async () => {
    const { store } = await renderThread({ deliver: jest.fn().mockRejectedValue(offlineError) });
    await sendText('Any rim marks?');
    await fireEventAsync.press(getButton('Delete unsent message'));
    await answerPrompt('Delete');
    expect(store.get(outboxAtom)).toEqual([]);
  });

  it('does not mark a stored message as not sent when its reply was lost', async () => {
    const message = createTestMessage(TEST_UID);
    const { store } = await renderThread({ messages: [message] });
    const outgoingMessage = {
      id: message.id,
      conversationId: CONVERSATION.id,
      text: 'Hello',
      photoUris: [],
      createdAt: 1,
    };
    await act(() => store.set(outboxAtom, [outgoingMessage]));
    expect(screen.queryByText(NOT_SENT)).toBeNull();
  });
});

describe('an offer', () => {
  it('shows its premium over spot', async () => {
    await renderOffer();
    expect(screen.getByText('+1.48% over spot')).toBeOnTheScreen();
  });

  it('shows the time left', async () => {
    await renderOffer();
    expect(screen.getByText('Offer · expires in 23 h')).toBeOnTheScreen();
  });

  it.each([
    ['received', {}, {}, ['Decline', 'Accept']],
    ['sent', { senderId: TEST_UID }, {}, ['Withdraw']],
    ['expired', { expiresAt: Date.now() - HOUR_MS }, {}, []],
    ['for a listing that another deal has reserved', {}, { availability: 'reserved' }, ['Decline']],
    ['accepted', { status: 'accepted' }, {}, ['Cancel deal', 'Confirm deal']],
    ['confirmed by the user', { status: 'accepted', confirmedUids: [TEST_UID] }, {}, ['Cancel deal']],
    ['accepted by a blocked user', { status: 'accepted' }, { isBlocked: true }, ['Cancel deal']],
  ])('has the right buttons when %s', async (_, offer, props, expectedLabels) => {
    await renderOffer(offer, props);
    const labels = screen.queryAllByText(/^(Decline|Accept|Withdraw|Cancel deal|Confirm deal)$/);
    expect(labels.map(({ props }) => props.children)).toEqual(expectedLabels);
  });

  it('says that the app moves no money once accepted', async () => {
    await renderOffer({ status: 'accepted' });
    expect(screen.getByText(/moves no money/)).toBeOnTheScreen();
  });
});

describe('OfferFormView', () => {
  async function renderFilledForm(onSubmit) {
    await renderScreen(<OfferFormView listing={CONVERSATION.listing} counteredTerms={null} onSubmit={onSubmit} />);
    await fireEventAsync.changeText(screen.getByLabelText('Your price (USD)'), '4200');
  }

  it('shows how far the typed price is from spot', async () => {
    await renderFilledForm(jest.fn());
    expect(screen.getByText('0.42% under spot')).toBeOnTheScreen();
  });

  it('keeps the price after a failed submit', async () => {
    await renderFilledForm(jest.fn().mockRejectedValue(new AppError('listingReserved', 'Reserved.')));
    await userEvent.press(getButton('Send offer'));
    await screen.findByText(/already been accepted/);
    expect(screen.getByLabelText('Your price (USD)')).toHaveDisplayValue('4200');
  });

  it('submits once for a double tap', async () => {
    const onSubmit = jest.fn(() => new Promise(() => undefined));
    await renderFilledForm(onSubmit);
    await userEvent.press(getButton('Send offer'));
    await userEvent.press(getButton('Send offer'));
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });
});

describe('BlockedMembersScreen', () => {
  it('says when nobody is blocked', async () => {
    await renderScreen(<BlockedMembersScreen />);
    expect(screen.getByText('Nobody is blocked')).toBeOnTheScreen();
  });
});
