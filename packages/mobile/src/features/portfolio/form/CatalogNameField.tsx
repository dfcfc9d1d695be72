import type { CatalogProduct } from '@fineweight/core/catalog/catalog';
import type { ReactNode } from 'react';

import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getPieceContent, getPieceFineOzt, searchCatalog } from '@fineweight/core/catalog/catalog';
import { toMetalContentInput } from '@fineweight/core/common/metalContentInput';
import { Card } from '../../../ui/Card';
import { FormTextField } from '../../../ui/form/FormFields';
import { DECIMAL_SEPARATOR, formatExactNumber, formatFineOzt } from '../../../ui/formatNumber';
import { ListRow } from '../../../ui/ListRow';
import { MetalArt } from '../../../ui/MetalArt';
import { Column } from '../../../ui/Stack';

const MAX_SUGGESTIONS = 4;

export function describeProduct(product: CatalogProduct): string {
  const { unitWeight, weightUnit, purity } = getPieceContent(product);
  return `${formatExactNumber(unitWeight)} ${weightUnit} · ${formatExactNumber(purity)} · ${formatFineOzt(getPieceFineOzt(product))} fine`;
}

/** Returns a function that fills the enclosing form's metal, form, weight and purity, plus `otherValues`. */
export function useFillFromProduct(): (product: CatalogProduct, otherValues?: Record<string, string>) => void {
  const { setValue } = useFormContext();
  return (product, otherValues) => {
    const { unitWeight, weightUnit, purity } = toMetalContentInput(getPieceContent(product), DECIMAL_SEPARATOR);
    const values = { metal: product.metal, form: product.form, unitWeight, weightUnit, purity, ...otherValues };
    for (const [name, value] of Object.entries(values))
      setValue(name, value, { shouldDirty: true, shouldValidate: true });
  };
}

export interface CatalogNameFieldProps {
  name: string;
  label: string;
  /** Further form values to fill from the chosen product. */
  getOtherValues?: (product: CatalogProduct) => Record<string, string>;
}

/** A name field that suggests catalog products. Choosing one fills the enclosing form. */
export function CatalogNameField({ name, label, getOtherValues }: CatalogNameFieldProps): ReactNode {
  const fillFromProduct = useFillFromProduct();
  const [suggestions, setSuggestions] = useState<CatalogProduct[]>([]);

  function selectProduct(product: CatalogProduct): void {
    fillFromProduct(product, { [name]: product.name, ...getOtherValues?.(product) });
    setSuggestions([]);
    Keyboard.dismiss();
  }

  return (
    <Column gap="sm">
      <FormTextField
        name={name}
        label={label}
        icon={Search}
        placeholder="Search coins and bars, or type your own"
        autoCorrect={false}
        onChangeText={(text) => setSuggestions(searchCatalog(text).slice(0, MAX_SUGGESTIONS))}
        onSubmitEditing={() => setSuggestions([])}
      />
      {suggestions.length > 0 && (
        <Card isFlush>
          {suggestions.map((product, index) => (
            <ListRow
              key={product.id}
              title={product.name}
              subtitle={describeProduct(product)}
              leading={<MetalArt metal={product.metal} form={product.form} size={32} />}
              trailing={null}
              hasDivider={index < suggestions.length - 1}
              onPress={() => selectProduct(product)}
            />
          ))}
        </Card>
      )}
    </Column>
  );
}
