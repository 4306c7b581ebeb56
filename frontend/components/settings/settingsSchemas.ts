import * as v from 'valibot';

export const MAX_NAME_LENGTH = 60;
export const PASSWORD_LENGTH = { minLength: 10, maxLength: 128 };

export const nameFormSchema = v.object({
  displayName: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH)),
});

export const newPasswordFormSchema = v.object({
  password: v.pipe(
    v.string(),
    v.minLength(PASSWORD_LENGTH.minLength),
    v.maxLength(PASSWORD_LENGTH.maxLength),
  ),
});
