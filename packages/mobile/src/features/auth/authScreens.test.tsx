import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { AppError } from '@fineweight/core/common/appError';
import { renderScreen } from '../../../test/renderScreen';
import { CredentialsView } from './CredentialsScreens';
import { OnboardingView } from './OnboardingScreen';
import { PasswordResetView } from './PasswordResetScreen';
import { WelcomeView } from './WelcomeScreen';

async function submitForm(valuesByLabel, buttonName) {
  for (const [label, text] of Object.entries(valuesByLabel)) fireEvent.changeText(screen.getByLabelText(label), text);
  await userEvent.press(screen.getByRole('button', { name: buttonName }));
}

describe('CredentialsView', () => {
  it('trims the email address', async () => {
    const onSubmit = jest.fn();
    await renderScreen(<CredentialsView mode="signIn" onSubmit={onSubmit} />);
    await submitForm({ Email: ' a@example.com ', Password: 'secret' }, 'Sign in');
    expect(onSubmit.mock.calls[0][0]).toEqual({ email: 'a@example.com', password: 'secret' });
  });

  it('refuses a short password for a new account', async () => {
    await renderScreen(<CredentialsView mode="signUp" onSubmit={jest.fn()} />);
    await submitForm({ Email: 'a@example.com', Password: 'short' }, 'Create account');
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it.each([
    ['invalidCredentials', /don't match/],
    ['offline', /You're offline/],
  ])('shows the %s failure inline', async (code, expectedText) => {
    await renderScreen(<CredentialsView mode="signIn" onSubmit={() => Promise.reject(new AppError(code, ''))} />);
    await submitForm({ Email: 'a@example.com', Password: 'secret' }, 'Sign in');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it('shows a refused social sign-in inline', async () => {
  await renderScreen(
    <WelcomeView
      providers={['google']}
      onSelectProvider={() => Promise.reject(new AppError('otherSignInMethod', ''))}
    />,
  );
  await submitForm({}, 'Continue with Google');
  expect(screen.getByText(/different sign-in method/)).toBeOnTheScreen();
});

it('confirms that a password reset was requested', async () => {
  await renderScreen(<PasswordResetView initialEmail="a@example.com" onSend={() => Promise.resolve()} />);
  await submitForm({}, 'Send reset link');
  expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
});

it('requires a display name during onboarding', async () => {
  await renderScreen(<OnboardingView onSubmit={jest.fn()} />);
  await submitForm({}, 'Get started');
  expect(screen.getByText('Use at least 2 characters.')).toBeOnTheScreen();
});
