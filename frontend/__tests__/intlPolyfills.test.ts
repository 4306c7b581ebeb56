import { execFileSync } from 'node:child_process';

// Node has the deleted features and Hermes does not, so the polyfills install as on a phone.
// They are ES modules that replace globals, which is why they load in their own process.
const SCRIPT = `
  delete Intl.PluralRules;
  delete Intl.Locale;
  delete Intl.DateTimeFormat.prototype.formatRange;
  delete Intl.NumberFormat.prototype.formatRange;
  await import(${JSON.stringify(require.resolve('../intlPolyfills'))});
  const { tzOffset } = await import('@date-fns/tz');
  const getOffsets = (zone) => ['2027-01-10', '2027-07-10'].map((day) => tzOffset(zone, new Date(day)));
  console.log(JSON.stringify({
    isPolyfilled: Intl.DateTimeFormat.polyfilled,
    offsets: ['America/Los_Angeles', 'America/St_Johns', 'Europe/Paris', 'UTC'].map(getOffsets),
    zeroCategories: ['en', 'es', 'fr'].map((language) => new Intl.PluralRules(language).select(0)),
  }));
`;

let result: Record<string, unknown>;

beforeAll(() => {
  const nodeArguments = ['--import', 'tsx', '--input-type', 'module', '--eval', SCRIPT];
  result = JSON.parse(execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }));
});

test('the polyfills give winter and summer offsets in minutes', () => {
  expect(result).toMatchObject({
    isPolyfilled: true,
    offsets: [
      [-480, -420],
      [-210, -150],
      [60, 120],
      [0, 0],
    ],
  });
});

test('the polyfills have the plural rules of each language', () => {
  expect(result.zeroCategories).toEqual(['other', 'other', 'one']);
});
