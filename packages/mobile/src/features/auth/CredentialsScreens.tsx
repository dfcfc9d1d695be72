import type { Credentials } from '@fineweight/core/auth/credentials';
import type { ReactNode } from 'react';
import type { AuthScreenProps } from './routes';

import { FormProvider } from 'react-hook-form';

import { signInSchema, signUpSchema } from '@fineweight/core/auth/credentials';
import { Button, TextButton } from '../../ui/Button';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { EmailField, PasswordField } from './CredentialFields';
import { useAuthActions } from './useAuthActions';

const MODES = {
  signIn: { title: 'Welcome back', submitLabel: 'Sign in', schema: signInSchema },
  signUp: { title: 'Create your account', submitLabel: 'Create account', schema: signUpSchema },
};

export interface CredentialsViewProps {
  mode: keyof typeof MODES;
  onSubmit: (credentials: Credentials) => Promise<unknown>;
  onForgotPassword?: (email: string) => void;
}

export function CredentialsView({ mode, onSubmit, onForgotPassword }: CredentialsViewProps): ReactNode {
  const { title, submitLabel, schema } = MODES[mode];
  const { form, submit, submitError } = useSchemaForm({ schema, defaultValues: { email: '', password: '' }, onSubmit });
  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        footer={<Button fill label={submitLabel} isBusy={form.formState.isSubmitting} onPress={submit} />}
      >
        <EmailField returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
        <PasswordField isNewPassword={mode === 'signUp'} onSubmit={submit} />
        <ErrorNotice error={submitError} />
        {onForgotPassword && (
          <TextButton label="Forgot your password?" onPress={() => onForgotPassword(form.getValues('email'))} />
        )}
      </Screen>
    </FormProvider>
  );
}

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactNode {
  const { signIn } = useAuthActions();
  return (
    <CredentialsView
      mode="signIn"
      onSubmit={signIn}
      onForgotPassword={(email) => navigation.navigate('PasswordReset', { email })}
    />
  );
}

export function SignUpScreen(): ReactNode {
  const { signUp } = useAuthActions();
  return <CredentialsView mode="signUp" onSubmit={signUp} />;
}
