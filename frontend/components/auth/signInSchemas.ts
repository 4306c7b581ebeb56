import * as v from 'valibot';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;

// `v.email()` refuses an apostrophe, and `v.rfcEmail()` alone accepts a domain without a dot.
const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.rfcEmail(),
  v.regex(/@.+\.[^.]{2,}$/),
);

export const emailFormSchema = v.object({ email: emailSchema });

export const passwordFormSchema = v.object({
  email: emailSchema,
  password: v.pipe(v.string(), v.nonEmpty()),
});

/** Returns the normalized address, or undefined if `value` is not one. */
export function parseEmail(value: unknown): string | undefined {
  const result = v.safeParse(emailSchema, value);
  return result.success ? result.output : undefined;
}

/** Finds the code in typed or pasted text, such as "482 913" or a whole line of the e-mail. */
export function extractCode(text: string): string {
  const wholeCode = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0];
  return (wholeCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
