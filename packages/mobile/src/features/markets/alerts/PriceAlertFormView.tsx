import type { AlertDirection, PriceAlertFields } from '@fineweight/core/markets/priceAlert';
import type { ReactNode } from 'react';

import { useWatch } from 'react-hook-form';

import { toDecimalInput } from '@fineweight/core/common/decimalInput';
import { METAL_LABELS } from '@fineweight/core/common/metal';
import { createPriceAlertFormSchema, getAlertSpot } from '@fineweight/core/markets/priceAlert';
import { Card } from '../../../ui/Card';
import { Chip } from '../../../ui/ChipRow';
import { FormSegmentedField, FormSelectField, FormTextField } from '../../../ui/form/FormFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { DECIMAL_SEPARATOR, formatMoney, formatSignedPercent } from '../../../ui/formatNumber';
import { MetalArt } from '../../../ui/MetalArt';
import { METAL_OPTIONS, toOptions } from '../../../ui/option';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useMarketPrices } from '../marketPrices';
import { StaleBadge } from '../StaleBadge';

const DIRECTION_OPTIONS = toOptions<AlertDirection>({ above: 'Rises above', below: 'Falls below' });
const SUGGESTED_PERCENTS: Record<AlertDirection, number[]> = { above: [1, 2, 5, 10], below: [-1, -2, -5, -10] };

export interface PriceAlertFormViewProps {
  title: string;
  /** `targetPrice` is empty for a new alert. */
  initialFields: PriceAlertFields;
  onSave: (fields: PriceAlertFields) => Promise<void>;
}

export function PriceAlertFormView({ title, initialFields, onSave }: PriceAlertFormViewProps): ReactNode {
  const prices = useMarketPrices();
  const schemaForm = useSchemaForm({
    schema: createPriceAlertFormSchema(DECIMAL_SEPARATOR, prices),
    defaultValues: { ...initialFields, targetPrice: toDecimalInput(initialFields.targetPrice, DECIMAL_SEPARATOR) },
    onSubmit: onSave,
  });

  const { form } = schemaForm;
  const { currency } = initialFields;
  const [metal, direction, targetPrice] = useWatch({
    control: form.control,
    name: ['metal', 'direction', 'targetPrice'],
  });
  const spot = getAlertSpot({ metal, currency }, prices);
  const suggestions = SUGGESTED_PERCENTS[direction].flatMap((percent) => {
    const price = spot?.times(100 + percent).div(100);
    return price ? [{ percent, priceInput: toDecimalInput(price.toFixed(2), DECIMAL_SEPARATOR) }] : [];
  });

  return (
    <FormScreen title={title} schemaForm={schemaForm} submitLabel="Save alert">
      <Card>
        <Row gap="md">
          <MetalArt metal={metal} form="coin" size={48} />
          <Column fill>
            <Text variant="secondary" color="textMuted">{`${METAL_LABELS[metal]} spot per ozt`}</Text>
            <Text variant="title" isTabular>
              {formatMoney(spot, currency)}
            </Text>
          </Column>
          <StaleBadge />
        </Row>
      </Card>
      <FormSelectField name="metal" label="Metal" options={METAL_OPTIONS} />
      <FormSegmentedField name="direction" label="Tell me when spot" options={DIRECTION_OPTIONS} />
      <Column gap="xs">
        <FormTextField name="targetPrice" label={`Price per ozt (${currency})`} inputMode="decimal" maxLength={16} />
        <Row wrap gap="sm" role="radiogroup" aria-label="Distance from spot">
          {suggestions.map(({ percent, priceInput }) => (
            <Chip
              key={percent}
              label={formatSignedPercent(String(percent), 0)}
              isSelected={priceInput === targetPrice}
              onPress={() => form.setValue('targetPrice', priceInput, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </Row>
      </Column>
      <Text variant="secondary" color="textMuted">
        An alert goes off once. You can rearm it afterwards.
      </Text>
    </FormScreen>
  );
}
