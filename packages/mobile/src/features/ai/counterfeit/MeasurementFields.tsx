import type { MeasurementsInput } from '@fineweight/core/ai/measurements';
import type { ReactNode } from 'react';

import { useWatch } from 'react-hook-form';

import { findProductByName, isCircularForm } from '@fineweight/core/ai/measurements';
import { toDecimalInput } from '@fineweight/core/common/decimalInput';
import { FieldRow } from '../../../ui/form/Field';
import { FormSelectField, FormTextField } from '../../../ui/form/FormFields';
import { DECIMAL_SEPARATOR } from '../../../ui/formatNumber';
import { ItemHeading } from '../../../ui/ItemHeading';
import { METAL_OPTIONS, PRODUCT_FORM_OPTIONS } from '../../../ui/option';
import { CatalogNameField, describeProduct } from '../../portfolio/form/CatalogNameField';

const WATER_INSTRUCTIONS =
  'Zero the scale with a cup of water on it, then hang the piece under the surface on a thread, touching nothing.';

function MeasureField({ name, label }: { name: keyof MeasurementsInput; label: string }): ReactNode {
  return <FormTextField fill name={name} label={label} inputMode="decimal" />;
}

/** What the piece is claimed to be, and the measurements that suit its form. */
export function MeasurementFields(): ReactNode {
  const [name, typedMetal, typedForm] = useWatch<MeasurementsInput, ['name', 'metal', 'form']>({
    name: ['name', 'metal', 'form'],
  });
  const product = findProductByName(name);
  const { metal, form } = product ?? { metal: typedMetal, form: typedForm };

  return (
    <>
      <CatalogNameField name="name" label="Sold as" />
      {product ? (
        <ItemHeading item={product} subtitle={describeProduct(product)} />
      ) : (
        <FieldRow>
          <FormSelectField fill name="metal" label="Metal" options={METAL_OPTIONS} />
          <FormSelectField fill name="form" label="Form" options={PRODUCT_FORM_OPTIONS} />
          <FormTextField
            fill
            name="purity"
            label="Purity"
            inputMode="decimal"
            placeholder={`e.g. ${toDecimalInput('0.999', DECIMAL_SEPARATOR)}`}
          />
        </FieldRow>
      )}
      <FieldRow>
        <MeasureField name="weightGrams" label="Weight (g)" />
        {isCircularForm(form) && <MeasureField name="diameterMm" label="Diameter (mm)" />}
        {form !== 'other' && <MeasureField name="thicknessMm" label="Thickness (mm)" />}
      </FieldRow>
      {form === 'bar' && (
        <FieldRow>
          <MeasureField name="lengthMm" label="Length (mm)" />
          <MeasureField name="widthMm" label="Width (mm)" />
        </FieldRow>
      )}
      <FormTextField
        name="waterWeightGrams"
        label="Weight in water (g)"
        inputMode="decimal"
        placeholder={metal === 'silver' ? 'Recommended for silver' : 'Optional'}
        hint={WATER_INSTRUCTIONS}
      />
    </>
  );
}
