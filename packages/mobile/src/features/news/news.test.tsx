import { act, screen, userEvent } from '@testing-library/react-native';

import { HOUR_MS } from '@fineweight/core/common/time';
import { createFailure, createPages, LOADING } from '../../../test/remoteStates';
import { renderScreen } from '../../../test/renderScreen';
import { BrowserScreen } from './BrowserScreen';
import { NewsReaderScreen } from './NewsReaderScreen';
import { NewsView } from './NewsView';

const ITEM = {
  id: 'story',
  title: 'Gold rises',
  source: 'Test Wire',
  summary: 'First paragraph.\n\nSecond paragraph.',
  url: 'https://news.test/story',
  publishedAt: Date.now() - 2 * HOUR_MS,
};

describe('NewsView', () => {
  it('shows a headline with its source and age', async () => {
    await renderScreen(<NewsView news={createPages([ITEM])} />);
    expect(screen.getByText('Test Wire · 2 hours ago')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    await renderScreen(<NewsView news={LOADING} />);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it.each([
    ['No stories yet', createPages([]), true],
    ["This didn't load", createFailure(), true],
    ["You're offline", LOADING, false],
  ])('shows the state "%s"', async (expectedText, news, isOnline) => {
    await renderScreen(<NewsView news={news} />, { isOnline });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('NewsReaderScreen', () => {
  it('separates the paragraphs', async () => {
    await renderScreen(<NewsReaderScreen route={{ params: { item: ITEM } }} />);
    expect(screen.getByText('Second paragraph.')).toBeOnTheScreen();
  });

  it('points to the full article when there is no summary', async () => {
    await renderScreen(<NewsReaderScreen route={{ params: { item: { ...ITEM, summary: '' } } }} />);
    expect(screen.getByText(/has no summary/)).toBeOnTheScreen();
  });
});

describe('BrowserScreen', () => {
  async function renderBrowser() {
    const Page = jest.fn(() => null);
    const route = { params: { url: ITEM.url, title: ITEM.source } };
    await renderScreen(<BrowserScreen route={route} />, { services: { webView: { Page } } });
    return Page.mock.lastCall[0];
  }

  it('shows progress until the page has loaded', async () => {
    const { onLoad } = await renderBrowser();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    act(onLoad);
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('keeps the failure when an error page loads after it', async () => {
    const { onLoad, onError } = await renderBrowser();
    act(onError);
    act(onLoad);
    expect(screen.getByText("This page didn't load")).toBeOnTheScreen();
  });

  it('loads again on Retry', async () => {
    act((await renderBrowser()).onError);
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });
});
