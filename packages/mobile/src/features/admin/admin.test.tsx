import { useQuery } from '@tanstack/react-query';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { REPORT_CASES_PATH } from '@fineweight/core/admin/report';
import { AppError } from '@fineweight/core/common/appError';
import { renderScreen } from '../../../test/renderScreen';
import { AdminListView } from './AdminListView';
import { AdminView } from './AdminView';
import { AdminReportCaseScreen } from './queue/AdminReportCaseScreen';
import { ReportCaseRow } from './queue/ReportCaseRow';
import { ReportCaseView } from './queue/ReportCaseView';
import { ReportView } from './report/ReportView';
import { SuspensionSheet } from './SuspensionSheet';

jest.mock('../../services/backend/useLiveData', () => ({ useLiveDocument: () => ({ status: 'ready', data: null }) }));
jest.mock('../auth/useMember', () => ({
  ...jest.requireActual('../auth/useMember'),
  useMember: (uid) => ({ status: 'ready', data: { uid, displayName: uid } }),
}));

const POST_CASE = {
  id: 'case',
  target: { targetType: 'post', targetId: 'post' },
  ownerId: 'tube_filler',
  content: { title: null, body: 'Eagles under spot', photoUrls: [] },
  reportCount: 3,
  reasonCounts: { spam: 1, scam: 2 },
  isHidden: true,
  openedAt: 0,
};
const USER_CASE = { ...POST_CASE, target: { targetType: 'user', targetId: 'tube_filler' }, content: null };
const REPORT = { id: 'report', reporterId: 'bar_hound', reason: 'scam', details: 'Asks for gift cards', createdAt: 0 };

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

describe('ReportView', () => {
  it('requires a reason', async () => {
    await renderScreen(<ReportView targetType="post" />);
    await pressButton('Send report');
    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('requires details for "Something else"', async () => {
    await renderScreen(<ReportView targetType="post" />);
    await userEvent.press(screen.getByRole('radio', { name: 'Something else' }));
    await pressButton('Send report');
    expect(await screen.findByText("Tell us what's wrong.")).toBeOnTheScreen();
  });

  it('keeps the input after a failed submit', async () => {
    const onSubmit = jest.fn().mockRejectedValue(new AppError('offline', 'No connection.'));
    await renderScreen(<ReportView targetType="listing" onSubmit={onSubmit} />);
    await userEvent.press(screen.getByRole('radio', { name: 'Spam' }));
    await userEvent.paste(screen.getByLabelText('Details'), 'Posted ten times');
    await pressButton('Send report');
    await screen.findByText(/You're offline/);
    expect(screen.getByLabelText('Details')).toHaveDisplayValue('Posted ten times');
  });

  it('submits once for a double tap', async () => {
    const onSubmit = jest.fn(() => new Promise(() => undefined));
    await renderScreen(<ReportView targetType="post" onSubmit={onSubmit} />);
    await userEvent.press(screen.getByRole('radio', { name: 'Spam' }));
    await pressButton('Send report');
    await pressButton('Send report');
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });
});

describe('AdminView', () => {
  it.each([
    [0, 'Nothing to review'],
    [3, '3 waiting for review'],
    [20, '20 or more waiting for review'],
  ])('describes a queue of %i cases', async (caseCount, description) => {
    await renderScreen(<AdminView caseCount={caseCount} />);
    expect(screen.getByText(description)).toBeOnTheScreen();
  });
});

describe('AdminListView', () => {
  const emptyState = { title: 'All clear', message: 'No reports.' };

  it.each([
    ['is empty', { status: 'ready', data: { items: [], hasMore: false } }, true, 'All clear'],
    ['is refused', { status: 'error', error: new AppError('forbidden', '') }, true, "You don't have access to this."],
    ['is offline', { status: 'loading' }, false, "You're offline"],
  ])('says when the list %s', async (_state, remote, isOnline, text) => {
    await renderScreen(<AdminListView title="Reports" remote={remote} emptyState={emptyState} />, { isOnline });
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('ReportCaseRow', () => {
  it('lists the most frequent reason first', async () => {
    await renderScreen(<ReportCaseRow reportCase={POST_CASE} />);
    expect(screen.getAllByText(/^(Scam|Spam)/).map(({ props }) => props.children)).toEqual([
      'Scam or fraud (2)',
      'Spam',
    ]);
  });
});

describe('ReportCaseView', () => {
  const reports = { status: 'ready', data: [REPORT] };

  it('shows the content and the reports', async () => {
    await renderScreen(<ReportCaseView reportCase={POST_CASE} reports={reports} />);
    expect(screen.getByText('Eagles under spot')).toBeOnTheScreen();
    expect(screen.getByText('Asks for gift cards')).toBeOnTheScreen();
  });

  it('offers no removal for a user', async () => {
    await renderScreen(<ReportCaseView reportCase={USER_CASE} reports={reports} />);
    expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
  });
});

describe('AdminReportCaseScreen', () => {
  it('reloads the queue when the case turns out to be resolved', async () => {
    const fetchQueue = jest.fn().mockResolvedValue([]);
    function QueueAndCase() {
      useQuery({ queryKey: [REPORT_CASES_PATH], queryFn: fetchQueue, initialData: [POST_CASE], staleTime: Infinity });
      return <AdminReportCaseScreen route={{ params: { caseId: POST_CASE.id } }} />;
    }
    await renderScreen(<QueueAndCase />);
    await waitFor(() => expect(fetchQueue).toHaveBeenCalledTimes(1));
  });
});

describe('SuspensionSheet', () => {
  it('opens for a suspended user', async () => {
    await renderScreen(<SuspensionSheet />, { user: { status: 'suspended' } });
    expect(screen.getByText('Your account is suspended')).toBeOnTheScreen();
  });

  it('stays closed for an active user', async () => {
    await renderScreen(<SuspensionSheet />);
    expect(screen.queryByText('Your account is suspended')).toBeNull();
  });
});
