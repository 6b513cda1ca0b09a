import * as v from 'valibot';

import { createNameField } from '../family/nameField';

export const MIN_PASSWORD_LENGTH = 8;

const emailField = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('Enter your email address.'),
  v.regex(/^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/, 'Enter an address like name@example.com.'),
);
const displayNameField = createNameField('Enter your name or nickname.');

export const signInFormSchema = v.object({
  email: emailField,
  password: v.pipe(v.string(), v.nonEmpty('Enter your password.')),
});
export type PasswordCredentials = v.InferOutput<typeof signInFormSchema>;

export const signUpFormSchema = v.object({
  displayName: displayNameField,
  email: emailField,
  password: v.pipe(
    v.string(),
    v.minCodePoints(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
  ),
});
export type SignUpDetails = v.InferOutput<typeof signUpFormSchema>;

export const resetPasswordFormSchema = v.object({ email: emailField });
export const displayNameFormSchema = v.object({ displayName: displayNameField });
