import type { ReactNode } from 'react';
import type { AuthScreenProps } from './routes';

import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { passwordResetSchema } from '@fineweight/core/auth/credentials';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { EmailField } from './CredentialFields';
import { useAuthActions } from './useAuthActions';

export interface PasswordResetViewProps {
  initialEmail: string;
  onSend: (email: string) => Promise<void>;
  onDone: () => void;
}

export function PasswordResetView({ initialEmail, onSend, onDone }: PasswordResetViewProps): ReactNode {
  const [sentEmail, setSentEmail] = useState<string>();
  const { form, submit, submitError } = useSchemaForm({
    schema: passwordResetSchema,
    defaultValues: { email: initialEmail },
    onSubmit: ({ email }) => onSend(email).then(() => setSentEmail(email)),
  });

  if (sentEmail) {
    return (
      <Screen title="Reset password" footer={<Button fill label="Back to sign in" onPress={onDone} />}>
        <EmptyState
          icon={MailCheck}
          title="Check your inbox"
          message={`If ${sentEmail} has an account, a link to choose a new password is on its way.`}
        />
      </Screen>
    );
  }
  return (
    <FormProvider {...form}>
      <Screen
        title="Reset password"
        footer={<Button fill label="Send reset link" isBusy={form.formState.isSubmitting} onPress={submit} />}
      >
        <Text color="textMuted">We'll email you a link to choose a new password.</Text>
        <EmailField returnKeyType="send" onSubmitEditing={submit} />
        <ErrorNotice error={submitError} />
      </Screen>
    </FormProvider>
  );
}

export function PasswordResetScreen({ navigation, route }: AuthScreenProps<'PasswordReset'>): ReactNode {
  const { sendPasswordReset } = useAuthActions();
  return (
    <PasswordResetView
      initialEmail={route.params.email}
      onSend={sendPasswordReset}
      onDone={() => navigation.goBack()}
    />
  );
}
