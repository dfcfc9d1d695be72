import type { ReportFields } from '@fineweight/core/admin/report';
import type { ReactNode } from 'react';

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Fragment } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { REPORT_REASON_LABELS, REPORT_REASONS } from '@fineweight/core/admin/report';
import { Card, Divider } from '../../../ui/Card';
import { Field } from '../../../ui/form/Field';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const LABEL = "What's wrong?";

export function ReasonField(): ReactNode {
  const { field, fieldState } = useController<ReportFields, 'reason'>({ name: 'reason' });
  return (
    <Field label={LABEL} error={fieldState.error?.message}>
      <Card isFlush role="radiogroup" aria-label={LABEL}>
        {REPORT_REASONS.map((reason, index) => {
          const isSelected = reason === field.value;
          return (
            <Fragment key={reason}>
              {index > 0 && <Divider />}
              <Touchable
                role="radio"
                aria-checked={isSelected}
                onPress={() => field.onChange(reason)}
                style={styles.row}
              >
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  size={20}
                  color={isSelected ? 'accentText' : 'textMuted'}
                />
                <Text variant={isSelected ? 'bodyMedium' : 'body'} style={styles.label}>
                  {REPORT_REASON_LABELS[reason]}
                </Text>
              </Touchable>
            </Fragment>
          );
        })}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, minHeight: 48, padding: SPACING.md },
});
