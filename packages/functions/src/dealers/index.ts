export { applyAsDealer, approveDealer, rejectDealer, revokeDealer } from './applications';
export { answerQuote, closeQuote, requestQuote } from './quotes';
