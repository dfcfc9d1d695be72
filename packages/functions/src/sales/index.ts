export { recordSale } from './recordSale';
export { undoSale } from './undoSale';
