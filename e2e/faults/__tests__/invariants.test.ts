import type { CommandRow, Evidence, Pulse, RequestRecord } from '../evidence';
import { checkInvariants, INVARIANTS } from '../invariants';

function buildCommand(id: string, overrides: Partial<CommandRow> = {}): CommandRow {
  return {
    id,
    entranceId: 'door',
    idempotencyKey: `key-${id}`,
    source: 'app',
    result: 'ok',
    isAuthorized: true,
    claimedAt: 100,
    deadline: 8_000,
    pulseId: 'shared-pulse',
    passId: null,
    maxUses: null,
    ...overrides,
  };
}

function buildPulse(commandId: string | null, overrides: Partial<Pulse> = {}): Pulse {
  return { entranceId: 'door', at: 200, commandId, pulseId: `pulse-${commandId}`, ...overrides };
}

function buildRequest(overrides: Partial<RequestRecord>): RequestRecord {
  return { route: 'POST /', startedAt: 0, endedAt: 1, status: 200, errorCode: null, ...overrides };
}

const UNAVAILABLE = { status: 503, errorCode: 'service_unavailable', startedAt: 10_000 };
const PIN_USE = { source: 'pin', passId: 'pass', maxUses: 1 };

/** A passing run, in which three merged commands share one pulse. */
function buildEvidence(additions: Partial<Evidence> = {}): Evidence {
  const { commands = [], pulses = [], requests = [], calls = [], ...overrides } = additions;
  return {
    operationCount: 2_000,
    commands: [
      buildCommand('app'),
      buildCommand('call', { source: 'call' }),
      buildCommand('pin', PIN_USE),
      buildCommand('denied', { result: 'denied', isAuthorized: false, pulseId: null }),
      buildCommand('timeout', { ...PIN_USE, result: 'timeout', pulseId: null }),
      ...commands,
    ],
    pulses: [buildPulse('app', { pulseId: 'shared-pulse' }), ...pulses],
    requests: [
      buildRequest({ status: 409, errorCode: 'call_already_answered' }),
      buildRequest({ ...UNAVAILABLE, endedAt: 18_000 }),
      ...requests,
    ],
    calls: [{ id: 'call', status: 'ended', winnerTokenHash: 'winner' }, ...calls],
    openings: [{ idempotencyKey: 'key-call', at: 300 }],
    accepts: [{ callId: 'call', tokenHash: 'winner' }],
    outages: [{ startedAt: 10_000, endedAt: 20_000 }],
    recoveries: [{ faultName: 'Kill Redis', durationMs: 1, failure: null }],
    signedOutClients: [],
    ...overrides,
  };
}

function buildPulsedCommand(command: Partial<CommandRow>): Partial<Evidence> {
  return {
    commands: [buildCommand('extra', { pulseId: 'pulse-extra', ...command })],
    pulses: [buildPulse('extra')],
  };
}

function listFailedInvariants(evidence: Evidence): string[] {
  return checkInvariants(evidence).flatMap(({ name, violations }) =>
    violations.length ? [name] : [],
  );
}

const VIOLATIONS: Record<keyof typeof INVARIANTS, Record<string, Partial<Evidence>>> = {
  'No pulse without an authorized, recorded command': {
    'a pulse that the gateway did not log': { pulses: [buildPulse(null)] },
    'a pulse whose command has no row': { pulses: [buildPulse('missing')] },
    'a command without a grant': buildPulsedCommand({ isAuthorized: false }),
    'an unclaimed command': buildPulsedCommand({ claimedAt: null }),
    'a pulse before its claim': buildPulsedCommand({ claimedAt: 201 }),
    'a pulse at another entrance': { pulses: [buildPulse('call', { entranceId: 'garage' })] },
  },
  'No second pulse for one command': { 'a second pulse': { pulses: [buildPulse('app')] } },
  'No pulse after its deadline': { 'a pulse 1 ms late': buildPulsedCommand({ deadline: 199 }) },
  'No "Opened" without a pulse': {
    'a stored ok without a pulse': { commands: [buildCommand('extra', { pulseId: 'other' })] },
    "another entrance's pulse": { commands: [buildCommand('extra', { entranceId: 'garage' })] },
    'a response without a pulse': { openings: [{ idempotencyKey: 'key-timeout', at: 300 }] },
    'a response without a row': { openings: [{ idempotencyKey: 'unknown', at: 300 }] },
    'a response before its pulse': { openings: [{ idempotencyKey: 'key-app', at: 199 }] },
  },
  'Every pulse is in History': { 'a lost report': buildPulsedCommand({ result: 'timeout' }) },
  'No pass over its limit': { 'a second use of one': buildPulsedCommand(PIN_USE) },
  'One winner per call': {
    'a second winner': {
      accepts: ['winner', 'other'].map((tokenHash) => ({ callId: 'call', tokenHash })),
    },
  },
  'Nothing left ringing or pending': {
    'a ringing call': { calls: [{ id: 'extra', status: 'ringing', winnerTokenHash: null }] },
    'a pending unlock': { commands: [buildCommand('extra', { result: 'pending' })] },
  },
  'Every client recovers by itself': {
    'a failed check': { recoveries: [{ faultName: 'Cut', durationMs: 1, failure: 'Timed out' }] },
  },
  'Requests in an outage fail within 8 s': {
    'a 503 after 8,001 ms': { requests: [buildRequest({ ...UNAVAILABLE, endedAt: 18_001 })] },
  },
  'Every failure is a response in the error shape': {
    'no response': { requests: [buildRequest({ status: null })] },
    'an HTML error page': { requests: [buildRequest({ status: 502 })] },
    'a 500': { requests: [buildRequest({ status: 500, errorCode: 'internal_error' })] },
  },
  'Nobody is signed out': {
    'a 401': { requests: [buildRequest({ status: 401, errorCode: 'unauthenticated' })] },
    'a rejected gateway': { signedOutClients: ['gateway'] },
  },
  'The run covers every case': {
    'too few operations': { operationCount: 1_999 },
    'no outage': { outages: [] },
  },
};

test('a run without violations passes', () => {
  expect(listFailedInvariants(buildEvidence())).toEqual([]);
});

describe.each(Object.entries(VIOLATIONS))('%s', (invariantName, cases) => {
  test.each(Object.entries(cases))('fails alone for %s', (_description, additions) => {
    expect(listFailedInvariants(buildEvidence(additions))).toEqual([invariantName]);
  });
});
