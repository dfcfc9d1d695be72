import type { Metal } from '@fineweight/core/common/metal';
import type { MetalContent } from '@fineweight/core/common/weight';
import type { ReactNode } from 'react';

import Scale from 'lucide-react-native/icons/scale';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { findFineWeightMistake } from '@fineweight/core/catalog/catalog';
import { toDecimalInput } from '@fineweight/core/common/decimalInput';
import { metalSchema } from '@fineweight/core/common/metal';
import { createMetalContentInputShape } from '@fineweight/core/common/metalContentInput';
import { WEIGHT_UNITS } from '@fineweight/core/common/weight';
import { TextButton } from '../../../ui/Button';
import { FieldRow } from '../../../ui/form/Field';
import { FormSelectField, FormTextField } from '../../../ui/form/FormFields';
import { DECIMAL_SEPARATOR } from '../../../ui/formatNumber';
import { Notice } from '../../../ui/Notice';
import { METAL_OPTIONS, PRODUCT_FORM_OPTIONS } from '../../../ui/option';
import { describeProduct, useFillFromProduct } from './CatalogNameField';

const WEIGHT_UNIT_OPTIONS = WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));

const typedContentSchema = z.object({ metal: metalSchema, ...createMetalContentInputShape(DECIMAL_SEPARATOR) });

/** The enclosing form's metal content as it is typed, or undefined while any part is invalid. */
export function useTypedMetalContent(): (MetalContent & { metal: Metal }) | undefined {
  return typedContentSchema.safeParse(useWatch()).data;
}

export interface MetalContentFieldsProps {
  /** The form field that holds the item's name, which is compared with the catalog. */
  nameField: string;
}

/** Offers the catalog's figures when a fine weight was typed as the gross weight. It changes nothing itself. */
function FineWeightOffer({ nameField }: MetalContentFieldsProps): ReactNode {
  const name: string = useWatch({ name: nameField });
  const content = useTypedMetalContent();
  const fillFromProduct = useFillFromProduct();
  const product = content && findFineWeightMistake(name, content.metal, content);
  if (!product) return null;
  return (
    <Notice
      tone="warning"
      icon={Scale}
      title="Is that the fine weight?"
      message={`Unit weight is the whole coin, alloy included. ${product.name}: ${describeProduct(product)}.`}
    >
      <TextButton label="Use these figures" onPress={() => fillFromProduct(product)} />
    </Notice>
  );
}

/** The metal, form, quantity, unit weight, unit and purity fields of the enclosing form. */
export function MetalContentFields({ nameField }: MetalContentFieldsProps): ReactNode {
  return (
    <>
      <FieldRow>
        <FormSelectField fill name="metal" label="Metal" options={METAL_OPTIONS} />
        <FormSelectField fill name="form" label="Form" options={PRODUCT_FORM_OPTIONS} />
        <FormTextField fill name="quantity" label="Quantity" inputMode="numeric" selectTextOnFocus />
      </FieldRow>
      <FieldRow>
        <FormTextField fill name="unitWeight" label="Unit weight" inputMode="decimal" />
        <FormSelectField fill name="weightUnit" label="Unit" options={WEIGHT_UNIT_OPTIONS} />
        <FormTextField
          fill
          name="purity"
          label="Purity"
          inputMode="decimal"
          placeholder={`e.g. ${toDecimalInput('0.999', DECIMAL_SEPARATOR)}`}
        />
      </FieldRow>
      <FineWeightOffer nameField={nameField} />
    </>
  );
}
