import * as z from 'zod/mini';

import { createNameField } from '../family/nameField';

export const MIN_PASSWORD_LENGTH = 8;

const emailField = z.pipe(
  z
    .string()
    .check(
      z.normalize('NFKC'),
      z.trim(),
      z.toLowerCase(),
      z.minLength(1, 'Enter your email address.'),
    ),
  z.email({
    pattern: /^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/,
    error: 'Enter an address like name@example.com.',
  }),
);
const displayNameField = createNameField('Enter your name or nickname.');

export const signInFormSchema = z.object({
  email: emailField,
  password: z.string().check(z.minLength(1, 'Enter your password.')),
});
export type PasswordCredentials = z.infer<typeof signInFormSchema>;

export const signUpFormSchema = z.object({
  displayName: displayNameField,
  email: emailField,
  password: z
    .string()
    .check(z.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)),
});
export type SignUpDetails = z.infer<typeof signUpFormSchema>;

export const resetPasswordFormSchema = z.object({ email: emailField });
export const displayNameFormSchema = z.object({ displayName: displayNameField });
