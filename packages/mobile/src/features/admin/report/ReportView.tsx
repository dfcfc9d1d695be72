import type { ReportFields, ReportTargetType } from '@fineweight/core/admin/report';
import type { ReactNode } from 'react';
import type { DefaultValues } from 'react-hook-form';

import { MAX_REPORT_DETAILS_LENGTH, REPORT_TARGET_NOUNS, reportFieldsSchema } from '@fineweight/core/admin/report';
import { FormTextField } from '../../../ui/form/FormFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { ReasonField } from './ReasonField';

/** No reason is preselected, so that a report states a deliberate one. */
const DEFAULT_VALUES: DefaultValues<ReportFields> = { details: '' };

export interface ReportViewProps {
  targetType: ReportTargetType;
  onSubmit: (fields: ReportFields) => Promise<void>;
}

export function ReportView({ targetType, onSubmit }: ReportViewProps): ReactNode {
  const schemaForm = useSchemaForm({
    schema: reportFieldsSchema,
    defaultValues: DEFAULT_VALUES as ReportFields,
    onSubmit,
  });

  return (
    <FormScreen
      schemaForm={schemaForm}
      kind="modal"
      title={`Report ${REPORT_TARGET_NOUNS[targetType]}`}
      submitLabel="Send report"
    >
      <ReasonField />
      <FormTextField
        multiline
        name="details"
        label="Details"
        placeholder="What should the moderator know?"
        hint="Only moderators see your report. The member isn't told who sent it."
        maxLength={MAX_REPORT_DETAILS_LENGTH}
      />
    </FormScreen>
  );
}
