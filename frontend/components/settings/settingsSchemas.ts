import { z } from 'zod';

export const MAX_NAME_LENGTH = 60;
export const PASSWORD_LENGTH = { minLength: 10, maxLength: 128 };

export const nameFormSchema = z.object({
  displayName: z.string().trim().min(1).max(MAX_NAME_LENGTH),
});

export const newPasswordFormSchema = z.object({
  password: z.string().min(PASSWORD_LENGTH.minLength).max(PASSWORD_LENGTH.maxLength),
});
