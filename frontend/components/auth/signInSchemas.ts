import { z } from 'zod';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(MAX_EMAIL_LENGTH));

export const emailFormSchema = z.object({ email: emailSchema });

export const passwordFormSchema = z.object({ email: emailSchema, password: z.string().min(1) });

/** Finds the code in typed or pasted text, such as "482 913" or a whole line of the e-mail. */
export function extractCode(text: string): string {
  const wholeCode = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0];
  return (wholeCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
