import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { assessCounterfeitRisk } from '@fineweight/core/ai/counterfeitResult';
import { matchCatalogItem } from '@fineweight/core/ai/identifiedItem';
import { getPriceRange } from '@fineweight/core/ai/priceGuidance';
import { AppError } from '@fineweight/core/common/appError';
import { createTestItemEstimate, createTestMeasurements } from '@fineweight/core/test/aiFixtures';
import { createTestPrices } from '@fineweight/core/test/fixtures';
import { renderScreen } from '../../../test/renderScreen';
import { AiToolsSection } from './AiToolsSection';
import { CounterfeitResultView } from './counterfeit/CounterfeitResultView';
import { CounterfeitView } from './counterfeit/CounterfeitView';
import { AiHistoryView } from './history/AiHistoryView';
import { IdentifyResultView } from './identify/IdentifyResultView';
import { IdentifyView } from './identify/IdentifyView';
import { PriceResultView } from './price/PriceResultView';
import { PriceScreen } from './price/PriceScreen';
import { PriceView } from './price/PriceView';

const mockGetPriceGuidance = jest.fn();
const mockRequirePremium = jest.fn();
jest.mock('../../services/backend/useCallable', () => ({
  useCallable: ({ name }) => (name === 'getAiStatus' ? async () => ({ isAvailable: true }) : mockGetPriceGuidance),
}));
jest.mock('../membership/useRequirePremium', () => ({ useRequirePremium: () => mockRequirePremium }));
jest.mock('../photos/usePickPhotos', () => ({ usePickPhotos: () => async () => ['local:photos/coin.jpg'] }));

const IDENTIFY_RESULT = { item: matchCatalogItem(createTestItemEstimate()), confidence: 0.9, explanation: 'A leaf.' };
const PREMIUM_ESTIMATE = { quantity: 1, lowPremiumPercent: 2, highPremiumPercent: 5 };
const PRICE_RESULT = {
  ...IDENTIFY_RESULT,
  ...getPriceRange(IDENTIFY_RESULT.item, PREMIUM_ESTIMATE, 'USD', createTestPrices({ gold: '2000' })),
  comparables: [{ id: 'listing', title: 'Maple in capsule', photoUrl: null, unitPrice: '2100', premiumPercent: '5' }],
};

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function renderCounterfeitResult(measurementOverrides, photoInspection = null) {
  const result = assessCounterfeitRisk(createTestMeasurements(measurementOverrides), photoInspection);
  return renderScreen(<CounterfeitResultView result={result} />);
}

describe('a tool', () => {
  it('shows the requests left in More', async () => {
    await renderScreen(<AiToolsSection />, { user: { aiUsedThisMonth: 2 } });
    expect(screen.getByText('3 of 5 left')).toBeOnTheScreen();
  });

  it.each([
    ['offline', "You're offline"],
    ['unavailable', 'AI tools are unavailable right now'],
    ['limitReached', /^You've used all 100 requests\. They reset on \d+ \w+ \d{4}$/],
  ])('explains the blocker %s and disables its button', async (blocker, expectedText) => {
    await renderScreen(<IdentifyView blocker={blocker} />, { user: { plan: 'premium' } });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Identify' })).toBeDisabled();
  });

  it('asks for a photo before identifying', async () => {
    await renderScreen(<IdentifyView blocker={null} />);
    await pressButton('Identify');
    expect(screen.getByText('Add a photo of the piece.')).toBeOnTheScreen();
  });

  it('shows progress and sends one request for a double tap', async () => {
    const onSubmit = jest.fn(() => new Promise(jest.fn()));
    await renderScreen(<PriceView blocker={null} onSubmit={onSubmit} />);
    fireEvent.changeText(screen.getByLabelText('Description'), 'Gold Sovereign');
    await pressButton('Get a price range');
    await pressButton('Get a price range');
    expect(screen.getByText(/Working on it/)).toBeOnTheScreen();
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  it('keeps the description for a retry after a failure', async () => {
    const onSubmit = jest.fn().mockRejectedValueOnce(new AppError('aiBusy', 'Test.'));
    await renderScreen(<PriceView blocker={null} onSubmit={onSubmit} />);
    fireEvent.changeText(screen.getByLabelText('Description'), 'Gold Sovereign');
    await pressButton('Get a price range');
    await pressButton('Retry');
    expect(onSubmit.mock.calls).toEqual([['Gold Sovereign'], ['Gold Sovereign']]);
  });

  it('opens the Paywall when the server finds a free member at the limit', async () => {
    mockGetPriceGuidance.mockRejectedValueOnce(new AppError('aiLimitReached', 'Test.'));
    await renderScreen(<PriceScreen route={{}} />);
    fireEvent.changeText(screen.getByLabelText('Description'), 'Gold Sovereign');
    await pressButton('Get a price range');
    expect(mockRequirePremium).toHaveBeenCalledWith('aiRequests');
  });

  it('checks measurements while the AI is unavailable', async () => {
    const onCheckMeasurements = jest.fn();
    await renderScreen(<CounterfeitView blocker="unavailable" onCheckMeasurements={onCheckMeasurements} />);
    fireEvent.changeText(screen.getByLabelText('Sold as'), 'Gold Bar 1 oz');
    fireEvent.changeText(screen.getByLabelText('Weight (g)'), '31.1');
    fireEvent.changeText(screen.getByLabelText('Length (mm)'), '41');
    await pressButton('Check measurements');
    expect(onCheckMeasurements.mock.lastCall[0]).toMatchObject({ form: 'bar', weightGrams: '31.1', lengthMm: '41' });
  });
});

describe.each([
  ['Identify', (onSubmit) => <IdentifyView blocker={null} onSubmit={onSubmit} />, {}],
  [
    'Check with AI',
    (onSubmit) => <CounterfeitView blocker={null} onCheckWithPhotos={onSubmit} />,
    { 'Sold as': 'Gold Sovereign', 'Weight (g)': '7.98' },
  ],
])('the photo form of %s', (buttonLabel, createView, fieldTexts) => {
  async function submitForm(onSubmit) {
    await renderScreen(createView(onSubmit));
    for (const [label, text] of Object.entries(fieldTexts)) fireEvent.changeText(screen.getByLabelText(label), text);
    await pressButton('Add photo');
    await pressButton(buttonLabel);
  }

  it('sends one request for a double tap', async () => {
    const onSubmit = jest.fn(() => new Promise(jest.fn()));
    await submitForm(onSubmit);
    await pressButton(buttonLabel);
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  it('retries with the same input after a lost connection', async () => {
    const onSubmit = jest.fn().mockRejectedValueOnce(new AppError('offline', 'Test.'));
    await submitForm(onSubmit);
    await pressButton('Retry');
    expect(onSubmit.mock.calls[1]).toEqual(onSubmit.mock.calls[0]);
  });
});

describe('a result', () => {
  it.each([
    ['identify', <IdentifyResultView result={IDENTIFY_RESULT} photoUrls={[]} />],
    ['price', <PriceResultView result={PRICE_RESULT} />],
    ['counterfeit', <CounterfeitResultView result={assessCounterfeitRisk(createTestMeasurements(), null)} />],
  ])('of %s shows the disclaimer and never says genuine', async (_tool, view) => {
    await renderScreen(view);
    expect(screen.getByText(/guidance only/)).toBeOnTheScreen();
    expect(screen.queryByText(/genuine|authentic/i)).toBeNull();
  });

  it('says Unsure below a confidence of 0.5', async () => {
    await renderScreen(<IdentifyResultView result={{ ...IDENTIFY_RESULT, confidence: 0.499 }} photoUrls={[]} />);
    expect(screen.getByText('Unsure')).toBeOnTheScreen();
    expect(screen.getByText(/Confidence 49%/)).toBeOnTheScreen();
  });

  it('shows a price range beside melt, spot and comparable listings', async () => {
    await renderScreen(<PriceResultView result={PRICE_RESULT} />);
    for (const text of ['$2,039.80 – $2,099.79', '$1,999.80', '$2,000.00', 'Maple in capsule']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('explains a coin that is too thick', async () => {
    await renderCounterfeitResult({ thicknessMm: '4.9' });
    expect(
      screen.getByText('Right weight, but too thick for gold. That fits a lighter metal such as brass.'),
    ).toBeOnTheScreen();
  });

  it('shows a dimension that the catalog lacks as not checked', async () => {
    await renderCounterfeitResult({ name: 'Gold Britannia 1 oz (1987-2012)', weightGrams: '34.05' });
    expect(screen.getByText('Not checked')).toBeOnTheScreen();
  });

  it.each([
    ['American Gold Eagle 1 oz', /cannot tell tungsten from gold\. An ultrasound/],
    ['Morgan Dollar', /cannot tell molybdenum from silver\. An ultrasound/],
  ])('for a %s names what measurements cannot tell', async (name, expectedText) => {
    await renderCounterfeitResult({ name });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('asks for the weight in water of silver', async () => {
    await renderCounterfeitResult({
      name: 'Morgan Dollar',
      weightGrams: '26.7',
      diameterMm: '38.1',
      thicknessMm: '2.4',
    });
    expect(screen.getByText(/Add the weight in water/)).toBeOnTheScreen();
  });

  it('says Unsure for photos that are hard to judge', async () => {
    await renderCounterfeitResult({}, { flags: [], confidence: 0.2 });
    expect(screen.getByText('Unsure')).toBeOnTheScreen();
  });
});

describe('the history', () => {
  const request = { id: 'id', tool: 'price', result: PRICE_RESULT, inputPhotoUrls: [], createdAt: 0 };

  it.each([
    ['empty', { status: 'ready', data: { items: [] } }, true, 'No results yet'],
    ['filled', { status: 'ready', data: { items: [request] } }, true, 'Gold Maple Leaf 1 oz'],
    ['failed', { status: 'error', error: new Error('Test.') }, true, "This didn't load"],
    ['offline', { status: 'loading' }, false, "You're offline"],
  ])('renders its %s state', async (_state, history, isOnline, expectedText) => {
    await renderScreen(<AiHistoryView history={history} />, { isOnline });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
