import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createTestHolding, createTestHoldingFields } from '@fineweight/core/test/fixtures';
import { answerPrompt } from '../../../test/answerPrompt';
import { renderScreen } from '../../../test/renderScreen';
import { HoldingDetailView } from './detail/HoldingDetailView';
import { HoldingFormView } from './form/HoldingFormView';
import { HoldingsView } from './list/HoldingsView';

function pressButton(name) {
  return userEvent.press(screen.getAllByRole('button', { name })[0]);
}

function fillFields(valuesByLabel) {
  for (const [label, text] of Object.entries(valuesByLabel)) fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('HoldingFormView', () => {
  async function renderForm(initialFields = {}, onSave = jest.fn()) {
    await renderScreen(<HoldingFormView title="Add holding" initialFields={initialFields} onSave={onSave} />);
    return onSave;
  }

  it('fills the gross weight, purity and mint from a catalog product', async () => {
    const onSave = await renderForm();
    fillFields({ Name: 'krug', Cost: '4105' });
    await pressButton(/Gold Krugerrand 1 oz/);
    await pressButton('Save');
    expect(onSave.mock.calls[0][0]).toMatchObject({
      unitWeight: '33.93',
      weightUnit: 'g',
      purity: '0.9167',
      mint: 'South African Mint',
    });
  });

  it('shows the melt value while the form is typed', async () => {
    await renderForm();
    fillFields({ 'Unit weight': '0,5', Purity: '1' });
    expect(await screen.findByText('$2,109.05 melt')).toBeOnTheScreen();
  });

  it('saves a fine weight as typed when the catalog offer is not taken', async () => {
    const onSave = await renderForm(createTestHoldingFields({ name: 'Krugerrand', purity: '0.9167' }));
    expect(screen.getByText('Is that the fine weight?')).toBeOnTheScreen();
    await pressButton('Save');
    expect(onSave.mock.calls[0][0]).toMatchObject({ unitWeight: '1', weightUnit: 'ozt' });
  });

  it('uses the gross weight when the catalog offer is taken', async () => {
    await renderForm(createTestHoldingFields({ name: 'Krugerrand', purity: '0.9167' }));
    await pressButton('Use these figures');
    expect(screen.getByLabelText('Unit weight')).toHaveDisplayValue('33.93');
  });

  it('shows an error beside an invalid field instead of saving', async () => {
    const onSave = await renderForm(createTestHoldingFields({ purity: '0.4' }));
    await pressButton('Save');
    expect(screen.getByText('Purity must be between 0.5 and 1.')).toBeOnTheScreen();
    expect(onSave).not.toHaveBeenCalled();
  });

  it('keeps the typed values when saving fails', async () => {
    await renderForm(createTestHoldingFields(), jest.fn().mockRejectedValue(new Error('Disk full')));
    fillFields({ Notes: 'Typed note' });
    await pressButton('Save');
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Typed note');
  });

  it('saves once on a double tap', async () => {
    const onSave = await renderForm(
      createTestHoldingFields(),
      jest.fn(() => new Promise(jest.fn())),
    );
    await pressButton('Save');
    await pressButton('Save');
    expect(onSave).toHaveBeenCalledTimes(1);
  });
});

describe('HoldingsView', () => {
  const HOLDINGS = [
    createTestHolding({ name: 'Maple' }),
    createTestHolding({ name: 'Kilo bar', metal: 'silver', form: 'bar' }),
  ];

  function renderList(holdings) {
    return renderScreen(<HoldingsView holdings={holdings} queue={[]} holdingLimit={50} />);
  }

  it('shows a skeleton while the holdings are read', async () => {
    await renderList(null);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows how much of the free limit is used', async () => {
    await renderList(HOLDINGS);
    expect(screen.getByText(/^2 of 50/)).toBeOnTheScreen();
  });

  it('totals only the holdings of the selected metal', async () => {
    await renderList(HOLDINGS);
    await userEvent.press(screen.getByRole('radio', { name: 'Silver' }));
    expect(await screen.findByText('1 holding · $61.99')).toBeOnTheScreen();
  });

  it('filters by form', async () => {
    await renderList(HOLDINGS);
    await pressButton('Form: All forms');
    await answerPrompt('Bar');
    expect(screen.queryByText('Maple')).toBeNull();
  });

  it('offers to clear the filters when a search finds nothing', async () => {
    await renderList(HOLDINGS);
    await pressButton('Search');
    fillFields({ 'Search holdings': 'rhodium' });
    expect(await screen.findByRole('button', { name: 'Clear filters' })).toBeOnTheScreen();
  });

  it('marks a holding that the server refused', async () => {
    await renderList([createTestHolding({ syncState: 'limitReached' })]);
    expect(screen.getByText('Not synced: over your limit')).toBeOnTheScreen();
  });
});

describe('HoldingDetailView', () => {
  it('shows what was paid in the currency of the purchase', async () => {
    await renderScreen(<HoldingDetailView holding={createTestHolding({ totalCost: '95.5', costCurrency: 'EUR' })} />);
    expect(screen.getByText('€95.50')).toBeOnTheScreen();
  });

  it('explains how to fix a holding that the server refused', async () => {
    await renderScreen(<HoldingDetailView holding={createTestHolding({ syncState: 'invalid' })} />);
    expect(screen.getByText(/Edit it and save again/)).toBeOnTheScreen();
  });
});
