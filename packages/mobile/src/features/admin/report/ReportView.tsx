import type { ReportFields, ReportTargetType } from '@fineweight/core/admin/report';
import type { ReactNode } from 'react';
import type { DefaultValues } from 'react-hook-form';

import { FormProvider } from 'react-hook-form';

import { MAX_REPORT_DETAILS_LENGTH, REPORT_TARGET_NOUNS, reportFieldsSchema } from '@fineweight/core/admin/report';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/form/FormFields';
import { useDiscardGuard } from '../../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { ErrorNotice } from '../../../ui/Notice';
import { OfflineBanner } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { ReasonField } from './ReasonField';

/** No reason is preselected, so that a report states a deliberate one. */
const DEFAULT_VALUES: DefaultValues<ReportFields> = { details: '' };

export interface ReportViewProps {
  targetType: ReportTargetType;
  onSubmit: (fields: ReportFields) => Promise<void>;
}

export function ReportView({ targetType, onSubmit }: ReportViewProps): ReactNode {
  const { form, submit, submitError } = useSchemaForm({
    schema: reportFieldsSchema,
    defaultValues: DEFAULT_VALUES as ReportFields,
    onSubmit,
  });
  const { dirtyFields, isSubmitting } = form.formState;
  useDiscardGuard({ isDirty: Boolean(dirtyFields.details), isSubmitting });

  return (
    <FormProvider {...form}>
      <Screen
        kind="modal"
        title={`Report ${REPORT_TARGET_NOUNS[targetType]}`}
        banner={submitError ? <ErrorNotice isBanner error={submitError} /> : <OfflineBanner />}
        footer={<Button fill label="Send report" onPress={submit} />}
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
      </Screen>
    </FormProvider>
  );
}
