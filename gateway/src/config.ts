import { LineCounter, parseDocument } from 'yaml';
import { z } from 'zod';

/** A fault that the operator can correct. Its message never contains a credential. */
export class ConfigError extends Error {}

function createOriginSchema(protocol: RegExp, example: string): z.ZodType<string, string> {
  const error = `Expected an address such as ${example}, without credentials, path or query`;
  return z
    .url({ protocol, error, abort: true })
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, error)
    .transform((url) => new URL(url).origin);
}

const textSchema = z.string('Expected text; put a numeric value in quotes').min(1);
// A second slash or a backslash would make the path name another host.
const pathSchema = z.string().regex(/^\/(?![/\\])\S*$/, 'Expected a path that starts with one "/"');
const authenticationSchema = z.enum(['digest-sha256', 'digest-md5', 'basic']);

const commonFields = {
  entranceIds: z.array(z.uuid('Expected an entrance ID as printed by "pair"').toLowerCase()).min(1),
  url: createOriginSchema(/^https?$/, 'http://192.168.1.40'),
  username: textSchema.default('admin'),
  password: textSchema.optional(),
  authentication: authenticationSchema.default('digest-md5'),
  verifyCertificate: z.boolean().default(true),
  holdSeconds: z.number().min(0.5).max(60).default(3),
  timeoutSeconds: z.number().min(0.1).max(7).default(4),
};

const getPathname = (path: string): string | undefined => path.split('?')[0];

export const relaySchema = z.discriminatedUnion('driver', [
  z.strictObject({
    ...commonFields,
    driver: z.literal('shelly'),
    output: z.int().min(0).default(0),
    authentication: z.literal('digest-sha256').default('digest-sha256'),
  }),
  z.strictObject({ ...commonFields, driver: z.literal('2n'), output: z.int().min(1).default(1) }),
  z.strictObject({
    ...commonFields,
    driver: z.literal('doorbird'),
    output: z.coerce
      .string()
      .regex(/^(\w+@)?\d+$/, 'Expected a relay such as 1 or "ghijkl@1"')
      .default('1'),
    username: textSchema,
    password: textSchema,
  }),
  z
    .strictObject({
      ...commonFields,
      driver: z.literal('http'),
      pulse: z.strictObject({
        method: z.enum(['GET', 'POST', 'PUT']).default('GET'),
        path: pathSchema,
        body: textSchema.optional(),
        contentType: textSchema.optional(),
        expectedText: textSchema.optional(),
      }),
      statusPath: pathSchema,
    })
    .refine(({ pulse }) => pulse.method !== 'GET' || pulse.body === undefined, {
      path: ['pulse', 'body'],
      error: 'A body requires method POST or PUT',
    })
    .refine(({ pulse, statusPath }) => getPathname(pulse.path) !== getPathname(statusPath), {
      path: ['statusPath'],
      error: 'Must name another resource than pulse.path, because it is requested every 10 s',
    }),
]);

export type RelayConfig = z.output<typeof relaySchema>;

const hasNoDuplicates = (values: string[]): boolean => new Set(values).size === values.length;

function getOutputKey(relay: RelayConfig): string {
  return JSON.stringify([relay.url, relay.driver === 'http' ? relay.pulse : relay.output]);
}

const configSchema = z.strictObject({
  server: z.strictObject({
    url: createOriginSchema(/^https$/, 'https://lintel.example.com'),
    publicKeyPins: z
      .array(z.string().regex(/^[A-Za-z0-9+/]{43}=$/, 'Expected a Base64 SHA-256 digest'))
      .refine((pins) => new Set(pins).size >= 2, 'Expected the current pin and a backup pin'),
    caFile: textSchema.optional(),
  }),
  tokenFile: textSchema.default('gateway.token'),
  relays: z
    .array(relaySchema)
    .refine(
      (relays) => hasNoDuplicates(relays.flatMap((relay) => relay.entranceIds)),
      'An entrance ID appears more than once',
    )
    .refine(
      (relays) => hasNoDuplicates(relays.map(getOutputKey)),
      'Two entries name the same output; use one entry with several entranceIds',
    )
    .default([]),
});

export type Config = z.output<typeof configSchema>;

export function parseConfig(source: string): Config {
  const lineCounter = new LineCounter();
  const document = parseDocument(source, { lineCounter });
  const [syntaxError] = [...document.errors, ...document.warnings];
  if (syntaxError) {
    // The parser's own message quotes the line, which may hold a password.
    const { line } = lineCounter.linePos(syntaxError.pos[0]);
    throw new ConfigError(`Invalid YAML at line ${line} (${syntaxError.code})`);
  }
  const result = configSchema.safeParse(document.toJS());
  if (!result.success) throw new ConfigError(`Invalid config:\n${z.prettifyError(result.error)}`);
  return result.data;
}
