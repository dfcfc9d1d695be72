import { formatExactNumber, formatMoney, formatSignedMoney } from './formatNumber';

it('rounds half up in decimal', () => {
  expect(formatMoney('1.005', 'USD')).toBe('$1.01');
});

it('gives no sign to an amount that rounds to zero', () => {
  expect(formatSignedMoney('-0.004', 'USD')).toBe('$0.00');
});

it('shows a missing amount as unavailable', () => {
  expect(formatMoney(null, 'EUR')).toBe('Unavailable');
});

it('keeps every digit of a purity', () => {
  expect(formatExactNumber('0.99995')).toBe('0.99995');
});
