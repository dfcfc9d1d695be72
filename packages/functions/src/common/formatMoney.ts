/** Formats an amount for the text of a notification. The server does not know the recipient's locale. */
export function formatMoney(amount: string, currency: string): string {
  return new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(Number(amount));
}
