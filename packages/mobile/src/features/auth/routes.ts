import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The routes of the signed-out stack. */
export type AuthRoutes = { Welcome: undefined; SignIn: undefined; SignUp: undefined; PasswordReset: { email: string } };

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<AuthRoutes, Name>;
