export { exportCsv } from './exportCsv';
export { importHoldings } from './importHoldings';
export { undoImport } from './undoImport';
