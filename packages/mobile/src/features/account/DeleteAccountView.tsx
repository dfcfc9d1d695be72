import type { ReactNode } from 'react';
import type { AccountDeletion, SignInMethod } from './useDeleteAccount';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import { FormProvider } from 'react-hook-form';
import { z } from 'zod';

import { signInSchema } from '@fineweight/core/auth/credentials';
import { getErrorCode } from '@fineweight/core/common/appError';
import { Button, TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Icon } from '../../ui/Icon';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { OfflineBanner } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { PasswordField } from '../auth/CredentialFields';

const CONSEQUENCES = [
  {
    icon: EyeOff,
    title: 'Gone at once',
    message: 'Your sign-in, profile, listings, posts, comments, wish list and dealer profile.',
  },
  {
    icon: Trash,
    title: 'Erased within 30 days',
    message: 'Your stack, sales, photos, favorites, alerts and everything else.',
  },
  {
    icon: MessageCircle,
    title: 'Kept by others',
    message: 'Members you messaged keep the conversation, with you as "Deleted user".',
  },
];

const SIGN_IN_HINTS: Record<SignInMethod, string> = {
  password: "Enter your password to confirm it's you.",
  apple: "You'll sign in with Apple again to confirm it's you.",
  google: "You'll sign in with Google again to confirm it's you.",
};

const MISMATCH_MESSAGES: Record<SignInMethod, string> = {
  password: "That isn't your password.",
  apple: "That isn't the Apple Account you use for Fineweight.",
  google: "That isn't the Google account you use for Fineweight.",
};

const passwordSchema = signInSchema.pick({ password: true });
const unusedPasswordSchema = z.object({ password: z.string() });

export interface DeleteAccountViewProps extends AccountDeletion {
  onManageSubscription: () => Promise<void>;
}

export function DeleteAccountView({
  signInMethod,
  deleteAccount,
  onManageSubscription,
}: DeleteAccountViewProps): ReactNode {
  const needsPassword = signInMethod === 'password';
  const { form, submit, submitError } = useSchemaForm({
    schema: needsPassword ? passwordSchema : unusedPasswordSchema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => deleteAccount(password),
  });

  const errorBanner =
    getErrorCode(submitError) === 'invalidCredentials' ? (
      <Notice isBanner tone="loss" icon={CircleAlert} message={MISMATCH_MESSAGES[signInMethod]} />
    ) : (
      <ErrorNotice isBanner error={submitError} />
    );

  return (
    <FormProvider {...form}>
      <Screen
        title="Delete account"
        banner={submitError ? errorBanner : <OfflineBanner />}
        footer={
          <Button
            fill
            variant="destructive"
            label="Delete my account"
            isBusy={form.formState.isSubmitting}
            onPress={submit}
          />
        }
      >
        <Card gap="lg">
          {CONSEQUENCES.map(({ icon, title, message }) => (
            <Row key={title} gap="sm" align="flex-start">
              <Icon icon={icon} size={20} color="textMuted" />
              <Column fill gap="xs">
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="secondary" color="textMuted">
                  {message}
                </Text>
              </Column>
            </Row>
          ))}
        </Card>
        <Notice
          tone="warning"
          icon={CreditCard}
          title="This doesn't cancel Premium"
          message="If you subscribe, cancel in the store where you bought it, or the store keeps billing you."
        >
          <TextButton label="Manage subscription" color="warning" onPress={onManageSubscription} />
        </Notice>
        <Text>{SIGN_IN_HINTS[signInMethod]}</Text>
        {needsPassword && <PasswordField onSubmit={submit} />}
      </Screen>
    </FormProvider>
  );
}
