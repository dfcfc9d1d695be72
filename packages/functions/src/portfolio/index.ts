export { syncHoldings } from './syncHoldings';
