import type { Onboarding } from '@fineweight/core/auth/contracts';
import type { ReactNode } from 'react';

import { FormProvider } from 'react-hook-form';

import { completeOnboardingContract, onboardingSchema } from '@fineweight/core/auth/contracts';
import { useCallable } from '../../services/backend/useCallable';
import { Button, TextButton } from '../../ui/Button';
import { FormSelectField, FormTextField } from '../../ui/form/FormFields';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { MetalArt } from '../../ui/MetalArt';
import { ErrorNotice } from '../../ui/Notice';
import { CURRENCY_OPTIONS } from '../../ui/option';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useEndSession } from './useEndSession';

export interface OnboardingViewProps {
  onSubmit: (onboarding: Onboarding) => Promise<unknown>;
  onSignOut: () => Promise<void>;
}

export function OnboardingView({ onSubmit, onSignOut }: OnboardingViewProps): ReactNode {
  const defaultValues: Onboarding = { displayName: '', currency: 'USD' };
  const { form, submit, submitError } = useSchemaForm({ schema: onboardingSchema, defaultValues, onSubmit });
  return (
    <FormProvider {...form}>
      <Screen kind="root" footer={<Button fill label="Get started" onPress={submit} />}>
        <MetalArt metal="gold" form="coin" size={64} />
        <Column gap="xs">
          <Text role="heading" variant="title">
            Set up your profile
          </Text>
          <Text color="textMuted">You can change both later in Settings.</Text>
        </Column>
        <FormTextField
          name="displayName"
          label="Display name"
          hint="Other members see this name, never your stack. A nickname is fine."
          autoCorrect={false}
        />
        <FormSelectField
          name="currency"
          label="Currency"
          hint="Prices and your stack's value are shown in this currency."
          options={CURRENCY_OPTIONS}
        />
        <ErrorNotice error={submitError} />
        <TextButton label="Use another account" color="textMuted" onPress={onSignOut} />
      </Screen>
    </FormProvider>
  );
}

export function OnboardingScreen(): ReactNode {
  const completeOnboarding = useCallable(completeOnboardingContract);
  const endSession = useEndSession();
  return <OnboardingView onSubmit={completeOnboarding} onSignOut={endSession} />;
}
