import type { CatalogProduct, PieceContent } from '../catalog/catalog';
import type { Metal, ProductForm } from '../common/metal';

import { CATALOG, getPieceContent, searchCatalog } from '../catalog/catalog';
import { Decimal } from '../common/decimal';

const MIN_CONFIDENCE = 0.5;
const WEIGHT_MATCH_TOLERANCE = '0.02';

/** The model's description of one piece. */
export interface ItemEstimate {
  name: string;
  productId: string | null;
  metal: Metal;
  form: ProductForm;
  year: number | null;
  grossWeightGrams: number;
  purity: number;
}

export interface IdentifiedItem extends PieceContent {
  name: string;
  /** Set when the figures are the catalog's instead of the model's. */
  productId: string | null;
  metal: Metal;
  form: ProductForm;
  mint: string | null;
  year: number | null;
}

export function isUnsure(confidence: number): boolean {
  return confidence < MIN_CONFIDENCE;
}

/** Models often give an alloy coin's fine weight as its weight, so either counts as a match. */
function isConsistentProduct(product: CatalogProduct, { metal, grossWeightGrams }: ItemEstimate): boolean {
  const productWeights = [
    new Decimal(product.grossWeightGrams),
    new Decimal(product.grossWeightGrams).times(product.purity),
  ];
  return (
    product.metal === metal &&
    productWeights.some((weight) => weight.div(grossWeightGrams).minus(1).abs().lte(WEIGHT_MATCH_TOLERANCE))
  );
}

/** Uses the catalog's figures when the estimate names a product and agrees with its metal and weight. */
export function matchCatalogItem(estimate: ItemEstimate): IdentifiedItem {
  const candidates = [...CATALOG.filter(({ id }) => id === estimate.productId), ...searchCatalog(estimate.name)];
  const product = candidates.find((candidate) => isConsistentProduct(candidate, estimate));
  const { name, metal, form } = product ?? estimate;
  const content: PieceContent = product
    ? getPieceContent(product)
    : {
        unitWeight: new Decimal(estimate.grossWeightGrams).toDecimalPlaces(3).toString(),
        weightUnit: 'g',
        purity: new Decimal(estimate.purity).toDecimalPlaces(5).toString(),
      };
  return {
    name,
    metal,
    form,
    ...content,
    productId: product?.id ?? null,
    mint: product?.mint ?? null,
    year: estimate.year,
  };
}
