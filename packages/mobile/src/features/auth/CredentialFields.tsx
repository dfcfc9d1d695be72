import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { MIN_PASSWORD_LENGTH } from '@fineweight/core/auth/credentials';
import { IconButton } from '../../ui/Button';
import { FormTextField } from '../../ui/form/FormFields';

export function EmailField(props: Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'>): ReactNode {
  return (
    <FormTextField
      name="email"
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
      {...props}
    />
  );
}

export interface PasswordFieldProps {
  isNewPassword?: boolean;
  onSubmit: () => void;
}

export function PasswordField({ isNewPassword, onSubmit }: PasswordFieldProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      name="password"
      label="Password"
      hint={isNewPassword ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      returnKeyType="go"
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          label={isVisible ? 'Hide password' : 'Show password'}
          icon={isVisible ? EyeOff : Eye}
          color="textMuted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
