import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z.string().trim().pipe(z.email('Enter your email address, such as name@example.com.'));

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password.') });

export const signUpSchema = z.object({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});

export const passwordResetSchema = z.object({ email: emailSchema });

export type Credentials = z.infer<typeof signInSchema>;
