import type { ColumnField } from '@fineweight/core/csv/columns';
import type { Sheet } from '@fineweight/core/csv/sheet';
import type { ReactNode } from 'react';
import type { Option } from '../../../ui/option';

import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { Icon } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { toOptions } from '../../../ui/option';
import { usePrompts } from '../../../ui/prompts';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

const SAMPLE_ROW_COUNT = 2;
const MAX_SAMPLE_LENGTH = 24;

const FIELD_OPTIONS: Option<ColumnField | null>[] = [
  { value: null, label: 'Not used' },
  ...toOptions<ColumnField>({
    name: 'Name',
    metal: 'Metal',
    form: 'Form',
    quantity: 'Quantity',
    unitWeight: 'Unit weight',
    totalWeight: 'Total weight',
    fineWeight: 'Fine weight',
    weightUnit: 'Weight unit',
    purity: 'Purity',
    composition: 'Composition',
    unitCost: 'Cost per piece',
    totalCost: 'Total cost',
    cost: 'Price',
    currency: 'Currency',
    purchasedAt: 'Purchase date',
    year: 'Year',
    mint: 'Mint',
    notes: 'Notes',
    disposition: 'Sold or held',
  }),
];

export interface ColumnRowProps {
  sheet: Sheet;
  columnIndex: number;
  field: ColumnField | null;
  onChange: (field: ColumnField | null) => void;
}

/** One column of the file, with its first values and the field that it is read as. */
export function ColumnRow({ sheet, columnIndex, field, onChange }: ColumnRowProps): ReactNode {
  const { chooseOption } = usePrompts();
  const title = sheet.headerCells[columnIndex] || `Column ${columnIndex + 1}`;
  const samples = sheet.rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => cells[columnIndex]?.trim().slice(0, MAX_SAMPLE_LENGTH))
    .filter(Boolean);

  async function chooseField(): Promise<void> {
    const option = await chooseOption(`Read "${title}" as`, FIELD_OPTIONS, field);
    if (option) onChange(option.value);
  }

  return (
    <ListRow
      title={title}
      subtitle={samples.join(' · ')}
      trailing={
        <Row gap="xs">
          <Text variant="secondaryMedium" color={field ? 'accentText' : 'textMuted'}>
            {FIELD_OPTIONS.find(({ value }) => value === field)?.label}
          </Text>
          <Icon icon={ChevronDown} size={14} color="textMuted" />
        </Row>
      }
      onPress={chooseField}
    />
  );
}
