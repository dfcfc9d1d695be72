import { act, screen, waitFor } from '@testing-library/react-native';
import { getDocFromServer, getDocsFromServer } from 'firebase/firestore';
import { AppState, Text } from 'react-native';

import { DAY_MS, MINUTE_MS } from '@fineweight/core/common/time';
import { createTestPrices } from '@fineweight/core/test/fixtures';
import { createTestPricePoints } from '@fineweight/core/test/marketFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { getReadyData } from '../../services/backend/remoteData';
import { marketPricesAtom } from './marketPrices';
import { usePriceRefresh } from './overview/usePriceRefresh';
import { usePriceSeries } from './usePriceSeries';

jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  doc: (_firestore, path) => path,
  getDocFromServer: jest.fn(),
  getDocsFromServer: jest.fn(),
  limit: jest.fn(),
  query: jest.fn(),
}));

const QUOTE_TIME = Date.UTC(2026, 0, 7, 12);

function setAppState(state) {
  AppState.currentState = state;
  return act(async () => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

describe('usePriceSeries', () => {
  function GoldPrices() {
    const points = getReadyData(usePriceSeries('1Y'));
    return <Text>{points?.map(({ pricesUsd }) => pricesUsd.gold).join(' ')}</Text>;
  }

  async function openRange() {
    const points = createTestPricePoints(['4000', '4100'], DAY_MS, QUOTE_TIME);
    jest.mocked(getDocFromServer).mockResolvedValue({ data: () => ({ points }) });
    const { store } = await renderScreen(<GoldPrices />, { prices: createTestPrices({ gold: '4100' }, QUOTE_TIME) });
    await screen.findByText('4000 4100');
    return (gold, delayMs) => act(() => store.set(marketPricesAtom, createTestPrices({ gold }, QUOTE_TIME + delayMs)));
  }

  it('reads one document to open a range', async () => {
    await openRange();
    expect(jest.mocked(getDocFromServer).mock.calls).toEqual([['priceSeries/1Y']]);
  });

  it('follows a quote in the same interval without a read', async () => {
    const receiveQuote = await openRange();
    await receiveQuote('4150', 15 * MINUTE_MS);
    expect(screen.getByText('4000 4150')).toBeOnTheScreen();
    expect(getDocFromServer).toHaveBeenCalledTimes(1);
  });

  it('reads again for a quote in a new interval', async () => {
    const receiveQuote = await openRange();
    await receiveQuote('4150', DAY_MS);
    await waitFor(() => expect(getDocFromServer).toHaveBeenCalledTimes(2));
  });
});

describe('usePriceRefresh', () => {
  const QUERIES_PER_REFRESH = 2;

  function RefreshingScreen() {
    usePriceRefresh();
    return null;
  }

  async function countRefreshesDuring(durationMs) {
    jest.mocked(getDocsFromServer).mockClear();
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    return jest.mocked(getDocsFromServer).mock.calls.length / QUERIES_PER_REFRESH;
  }

  beforeEach(async () => {
    jest.useFakeTimers();
    jest.mocked(getDocsFromServer).mockResolvedValue({ docs: [] });
    await renderScreen(<RefreshingScreen />);
  });

  afterEach(() => jest.useRealTimers());

  it('refreshes every 60 s while the screen is visible', async () => {
    expect(await countRefreshesDuring(3.5 * MINUTE_MS)).toBe(3);
  });

  it('does not refresh in the background', async () => {
    await setAppState('background');
    expect(await countRefreshesDuring(3.5 * MINUTE_MS)).toBe(0);
  });
});
