import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { httpsCallableFromURL } from 'firebase/functions';

import { AppError } from '@fineweight/core/common/appError';
import { HOUR_MS } from '@fineweight/core/common/time';
import {
  createTestApplication,
  createTestApplicationFields,
  createTestDealer,
  createTestQuote,
} from '@fineweight/core/test/dealerFixtures';
import { createPages } from '../../../test/remoteStates';
import { renderScreen, TEST_UID } from '../../../test/renderScreen';
import { AdminDealersView } from './admin/AdminDealersView';
import { DealerRefusalScreen } from './admin/DealerRefusalScreen';
import { DealerReviewView } from './admin/DealerReviewView';
import { DealerApplicationFormView } from './application/DealerApplicationFormView';
import { DealerApplicationView } from './application/DealerApplicationView';
import { DealerProfileView } from './directory/DealerProfileView';
import { DealersView, NO_DEALER_FILTER } from './directory/DealersView';
import { QuoteAnswerFormScreen } from './quotes/QuoteAnswerFormScreen';
import { QuoteListView } from './quotes/QuoteListView';
import { QuoteRequestFormScreen } from './quotes/QuoteRequestFormScreen';

jest.mock('firebase/functions', () => ({ httpsCallableFromURL: jest.fn() }));

function toReady(data) {
  return { status: 'ready', data };
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('DealersView', () => {
  it('shows a dealer with the badge', async () => {
    await renderScreen(<DealersView dealers={createPages([createTestDealer()])} filter={NO_DEALER_FILTER} />);
    expect(await screen.findByLabelText('Verified dealer')).toBeOnTheScreen();
  });

  it('clears a filter that matches nothing', async () => {
    const onChangeFilter = jest.fn();
    const filter = { searchText: 'rhodium', specialty: 'gold' };
    await renderScreen(<DealersView dealers={createPages([])} filter={filter} onChangeFilter={onChangeFilter} />);
    await userEvent.press(getButton('Show all dealers'));
    expect(onChangeFilter).toHaveBeenCalledWith(NO_DEALER_FILTER);
  });

  it('says that the user is offline', async () => {
    await renderScreen(<DealersView dealers={{ status: 'loading' }} filter={NO_DEALER_FILTER} />, { isOnline: false });
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});

describe('DealerProfileView', () => {
  it('offers a quote request', async () => {
    await renderScreen(<DealerProfileView dealer={toReady(createTestDealer())} />);
    expect(getButton('Request quote')).toBeEnabled();
  });

  it("offers no quote request on the dealer's own profile", async () => {
    await renderScreen(<DealerProfileView dealer={toReady(createTestDealer({ id: TEST_UID }))} />);
    expect(screen.queryByRole('button', { name: 'Request quote' })).toBeNull();
  });

  it('says when the dealer has left the directory', async () => {
    await renderScreen(<DealerProfileView dealer={toReady(null)} />);
    expect(screen.getByText('No longer listed')).toBeOnTheScreen();
  });
});

describe('DealerApplicationView', () => {
  it.each([
    ['pending', 'In review'],
    ['verified', 'View your profile'],
    ['revoked', 'Edit and apply again'],
  ])('shows a %s application', async (status, expectedText) => {
    await renderScreen(<DealerApplicationView application={toReady(createTestApplication({ status }))} />);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('gives the reason of a rejection', async () => {
    const review = { reviewerId: 'admin', reviewedAt: 1, reason: 'Unknown number.' };
    await renderScreen(
      <DealerApplicationView application={toReady(createTestApplication({ status: 'rejected', review }))} />,
    );
    expect(screen.getByText('Unknown number.')).toBeOnTheScreen();
  });
});

describe('the admin screens', () => {
  it('says when nothing is pending', async () => {
    await renderScreen(<AdminDealersView group="pending" applications={createPages([])} />);
    expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  });

  it.each([
    ['pending', ['Reject', 'Approve']],
    ['verified', ['Revoke verification']],
    ['rejected', []],
  ])('has the right buttons for a %s application', async (status, expectedLabels) => {
    await renderScreen(
      <DealerReviewView applicant={{ name: 'Dana' }} application={toReady(createTestApplication({ status }))} />,
    );
    const labels = screen.queryAllByText(/^(Reject|Approve|Revoke verification)$/);
    expect(labels.map(({ props }) => props.children)).toEqual(expectedLabels);
  });
});

describe('QuoteListView', () => {
  it('points a member without quotes to the directory', async () => {
    await renderScreen(<QuoteListView side="requesterId" quotes={createPages([])} />);
    expect(getButton('Find a dealer')).toBeOnTheScreen();
  });

  it.each([
    [HOUR_MS, /Holds until/],
    [-HOUR_MS, /Price expired/],
  ])('says whether a price with %i ms left holds', async (remainingMs, expectedPattern) => {
    const answer = { id: 'answer', amount: '1665', currency: 'USD', note: '', validUntil: Date.now() + remainingMs };
    const quote = createTestQuote({ requesterId: TEST_UID, status: 'answered', answer });
    await renderScreen(<QuoteListView side="requesterId" quotes={createPages([quote])} />);
    expect(await screen.findByText(expectedPattern)).toBeOnTheScreen();
  });
});

describe('DealerApplicationFormView', () => {
  async function submitForm(onSubmit) {
    await renderScreen(<DealerApplicationFormView initialFields={createTestApplicationFields()} onSubmit={onSubmit} />);
    await fireEventAsync.changeText(screen.getByLabelText('City'), 'Tucson');
    await userEvent.press(getButton('Send application'));
  }

  it('keeps the input after a lost connection', async () => {
    await submitForm(jest.fn().mockRejectedValue(new AppError('offline', 'No connection.')));
    await screen.findByText(/You're offline/);
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Tucson');
  });

  it('submits once for a double tap', async () => {
    const onSubmit = jest.fn(() => new Promise(() => undefined));
    await submitForm(onSubmit);
    await userEvent.press(getButton('Send application'));
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });
});

describe('a form that invokes a callable', () => {
  const QUOTE_REQUEST_FORM = {
    name: 'quote request',
    element: <QuoteRequestFormScreen route={{ params: { dealerId: 'dealer', businessName: 'Lantern Bullion' } }} />,
    fieldLabel: 'Items',
    submitLabel: 'Send request',
    idField: 'quoteId',
  };
  const QUOTE_ANSWER_FORM = {
    name: 'quote answer',
    element: <QuoteAnswerFormScreen route={{ params: { quote: createTestQuote() } }} />,
    fieldLabel: 'Total price',
    submitLabel: 'Send quote',
    idField: 'answerId',
  };
  const REFUSAL_FORM = {
    name: 'refusal',
    element: <DealerRefusalScreen route={{ params: { dealerId: 'dealer', submissionId: 'id', action: 'reject' } }} />,
    fieldLabel: 'Reason',
    submitLabel: 'Reject application',
  };
  const FORMS = [QUOTE_REQUEST_FORM, QUOTE_ANSWER_FORM, REFUSAL_FORM];

  async function submitForm({ element, fieldLabel, submitLabel }, callable) {
    httpsCallableFromURL.mockReturnValue(callable);
    await renderScreen(element);
    await fireEventAsync.changeText(screen.getByLabelText(fieldLabel), '16650');
    await userEvent.press(getButton(submitLabel));
  }

  it.each(FORMS)('repeats the same $name after a lost connection', async (form) => {
    const callable = jest.fn().mockRejectedValue(new Error('Connection lost.'));
    await submitForm(form, callable);
    await screen.findByText(/Check your connection/);
    await userEvent.press(getButton(form.submitLabel));
    expect(callable.mock.calls[1]).toEqual(callable.mock.calls[0]);
  });

  it.each(FORMS)('sends one $name for a double tap', async (form) => {
    const callable = jest.fn(() => new Promise(() => undefined));
    await submitForm(form, callable);
    await userEvent.press(getButton(form.submitLabel));
    expect(callable).toHaveBeenCalledTimes(1);
  });

  it.each([QUOTE_REQUEST_FORM, QUOTE_ANSWER_FORM])('sends a corrected $name under a new id', async (form) => {
    const callable = jest.fn().mockRejectedValue(new Error('Connection lost.'));
    await submitForm(form, callable);
    await fireEventAsync.changeText(screen.getByLabelText(form.fieldLabel), '1665');
    await userEvent.press(getButton(form.submitLabel));
    const [[firstRequest], [secondRequest]] = callable.mock.calls;
    expect(secondRequest[form.idField]).not.toBe(firstRequest[form.idField]);
  });
});
