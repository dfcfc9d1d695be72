import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ButtonProps } from '../Button';
import type { ScreenHeaderProps } from '../ScreenHeader';
import type { SchemaForm } from './useSchemaForm';

import { FormProvider } from 'react-hook-form';

import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { OfflineBanner } from '../RemoteContent';
import { Screen } from '../Screen';
import { useDiscardGuard } from './useDiscardGuard';

export interface FormScreenProps<Values extends FieldValues, Output> extends ScreenHeaderProps {
  schemaForm: SchemaForm<Values, Output>;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  /** Stays under the header while the fields scroll. */
  banner?: ReactNode;
  children: ReactNode;
}

/** A form that needs a connection: one submit button, its error, the offline banner and the discard guard. */
export function FormScreen<Values extends FieldValues, Output>({
  schemaForm: { form, submit, submitError },
  submitLabel,
  submitVariant,
  banner,
  ...screenProps
}: FormScreenProps<Values, Output>): ReactNode {
  useDiscardGuard(form.formState);
  const banners = (
    <>
      {submitError ? <ErrorNotice isBanner error={submitError} /> : <OfflineBanner />}
      {banner}
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen
        banner={banners}
        footer={<Button fill label={submitLabel} variant={submitVariant} onPress={submit} />}
        {...screenProps}
      />
    </FormProvider>
  );
}
