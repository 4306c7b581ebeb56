import fc from 'fast-check';

import { createPulseCoordinator } from '../pulseCoordinator';
import type { PulseResult } from '../relays/relayDriver';

const HOLD_MS = 3_000;

interface Command {
  gapMs: number;
  remainingMs: number;
  relayDelayMs: number;
  outcome: PulseResult['outcome'];
}

const commandsArbitrary = fc.array(
  fc.record({
    gapMs: fc.integer({ min: 0, max: 5_000 }),
    remainingMs: fc.integer({ min: -1_000, max: 8_000 }),
    relayDelayMs: fc.integer({ min: 0, max: 4_000 }),
    outcome: fc.constantFrom('pulsed', 'pulsed', 'relay_error', 'unknown'),
  }),
  { maxLength: 12 },
);

/** The driver ignores `hasTimeLeft`, so that only the coordinator enforces the deadline. */
async function simulateCommands(commands: Command[]) {
  const attempts: { atMs: number; outcome: string }[] = [];
  const simulatePulse = async () => {
    const { relayDelayMs, outcome } = commands[attempts.length]!;
    attempts.push({ atMs: performance.now(), outcome });
    await new Promise((resolve) => setTimeout(resolve, relayDelayMs));
    return { outcome, detail: String(attempts.length - 1) };
  };
  const requestPulse = createPulseCoordinator({
    driver: { pulse: simulatePulse, checkReachability: async () => true },
    holdMs: HOLD_MS,
  });
  const pendingResults = [];
  for (const { gapMs, remainingMs } of commands) {
    await jest.advanceTimersByTimeAsync(gapMs);
    const deadlineMs = performance.now() + remainingMs;
    pendingResults.push(requestPulse(deadlineMs).then((result) => ({ ...result, deadlineMs })));
  }
  await jest.runAllTimersAsync();
  return { attempts, results: await Promise.all(pendingResults) };
}

function assertForAllCommands(
  check: (simulation: Awaited<ReturnType<typeof simulateCommands>>) => void,
) {
  const property = fc.asyncProperty(commandsArbitrary, async (commands) =>
    check(await simulateCommands(commands)),
  );
  return fc.assert(property, { seed: 1, numRuns: 60 });
}

const createCommand = (overrides: Partial<Command> = {}): Command => ({
  gapMs: 0,
  remainingMs: 8_000,
  relayDelayMs: 0,
  outcome: 'pulsed',
  ...overrides,
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('every attempt starts before the deadline of the command that caused it', () =>
  assertForAllCommands(({ attempts, results }) => {
    for (const [index, { atMs }] of attempts.entries()) {
      const cause = results.find(({ detail }) => detail === String(index));
      expect(atMs).toBeLessThan(cause!.deadlineMs);
    }
  }));

test('no attempt follows a possible pulse within the hold time', () =>
  assertForAllCommands(({ attempts }) => {
    for (const [index, { atMs, outcome }] of attempts.entries()) {
      if (outcome === 'relay_error') continue;
      expect(attempts[index + 1]?.atMs ?? Infinity).toBeGreaterThanOrEqual(atMs + HOLD_MS);
    }
  }));

test('each confirmed pulse has exactly one pulse ID', () =>
  assertForAllCommands(({ attempts, results }) => {
    const pulseIds = results
      .filter(({ outcome }) => outcome === 'pulsed')
      .map((result) => result.pulseId);
    const pulses = attempts.filter(({ outcome }) => outcome === 'pulsed');
    expect(new Set(pulseIds).size).toBe(pulses.length);
  }));

test.each([
  [HOLD_MS - 1, 1],
  [HOLD_MS, 2],
])('two commands %i ms apart produce %i pulses', async (gapMs, expectedPulseCount) => {
  const { results } = await simulateCommands([createCommand(), createCommand({ gapMs })]);

  expect(results).toMatchObject([{ outcome: 'pulsed' }, { outcome: 'pulsed' }]);
  expect(new Set(results.map(({ pulseId }) => pulseId)).size).toBe(expectedPulseCount);
});

test('a merged command shares an unknown outcome', async () => {
  const { results } = await simulateCommands([
    createCommand({ outcome: 'unknown', relayDelayMs: 4_000 }),
    createCommand({ gapMs: 100 }),
  ]);

  expect(results[1]).toMatchObject({ outcome: 'unknown', pulseId: results[0]?.pulseId });
});

test('a refused pulse starts no hold time', async () => {
  const { results } = await simulateCommands([
    createCommand({ outcome: 'relay_error' }),
    createCommand({ gapMs: 100 }),
  ]);

  expect(results).toMatchObject([{ outcome: 'relay_error' }, { outcome: 'pulsed' }]);
});

test('a driver exception becomes an unknown outcome', async () => {
  const driver = { pulse: () => Promise.reject(new Error('EIO')), checkReachability: jest.fn() };

  const result = await createPulseCoordinator({ driver, holdMs: HOLD_MS })(Infinity);

  expect(result).toMatchObject({ outcome: 'unknown', detail: 'EIO' });
});
