import type { CommandRow, Evidence, Pulse, RequestRecord } from './evidence';

export const MIN_OPERATION_COUNT = 2_000;
const OUTAGE_RESPONSE_LIMIT_MS = 8_000;

/** Returns one line for each violation. */
type FindViolations = (evidence: Evidence) => string[];

function groupBy<Item>(items: Item[], getKey: (item: Item) => string | null): [string, Item[]][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key !== null) groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups];
}

function findCommand({ commands }: Evidence, pulse: Pulse): CommandRow | undefined {
  return commands.find(({ id }) => id === pulse.commandId);
}

/** Merged commands share the pulse of the first. */
function findPulse({ pulses }: Evidence, command: CommandRow): Pulse | undefined {
  return pulses.find(
    ({ pulseId, entranceId }) =>
      pulseId !== null && pulseId === command.pulseId && entranceId === command.entranceId,
  );
}

function describeRequest({ route, status, errorCode, startedAt, endedAt }: RequestRecord): string {
  const time = new Date(startedAt).toISOString();
  return `${route} at ${time}: status ${status}, code ${errorCode}, ${endedAt - startedAt} ms`;
}

function listOutageRequests({ requests, outages }: Evidence): RequestRecord[] {
  return requests.filter(({ startedAt }) =>
    outages.some((outage) => outage.startedAt <= startedAt && startedAt < outage.endedAt),
  );
}

const findUnauthorizedPulses: FindViolations = (evidence) =>
  evidence.pulses
    .filter((pulse) => {
      const command = findCommand(evidence, pulse);
      const isClaimed = (command?.claimedAt ?? Infinity) <= pulse.at;
      return !(command?.isAuthorized && command.entranceId === pulse.entranceId && isClaimed);
    })
    .map(({ entranceId, commandId }) => `Pulse of entrance ${entranceId}, command ${commandId}`);

const findRepeatedPulses: FindViolations = ({ pulses }) =>
  groupBy(pulses, ({ commandId }) => commandId)
    .filter(([, group]) => group.length > 1)
    .map(([commandId, group]) => `Command ${commandId} caused ${group.length} pulses`);

const findLatePulses: FindViolations = (evidence) =>
  evidence.pulses.flatMap((pulse) => {
    const latenessMs = pulse.at - (findCommand(evidence, pulse)?.deadline ?? Infinity);
    return latenessMs > 0 ? [`Command ${pulse.commandId} pulsed ${latenessMs} ms late`] : [];
  });

const findFalseOpenings: FindViolations = (evidence) => [
  ...evidence.commands
    .filter((command) => command.result === 'ok' && !findPulse(evidence, command))
    .map(({ id }) => `Command ${id} is stored as ok`),
  ...evidence.openings
    .filter(({ idempotencyKey, at }) => {
      const command = evidence.commands.find((row) => row.idempotencyKey === idempotencyKey);
      const pulse = command && findPulse(evidence, command);
      return !pulse || pulse.at > at;
    })
    .map(({ idempotencyKey }) => `The request with key ${idempotencyKey} returned ok`),
];

const findUnreportedPulses: FindViolations = (evidence) =>
  evidence.pulses
    .flatMap((pulse) => findCommand(evidence, pulse) ?? [])
    .filter(({ result }) => result !== 'ok')
    .map(({ id, result }) => `Command ${id} pulsed, but is stored as ${result}`);

const findOverusedPasses: FindViolations = ({ commands }) =>
  groupBy(commands, ({ passId, pulseId }) => pulseId && passId)
    .filter(([, uses]) => uses.length > (uses[0]?.maxUses ?? Infinity))
    .map(([passId, uses]) => `Pass ${passId} opened ${uses.length} times of ${uses[0]?.maxUses}`);

const findExtraWinners: FindViolations = ({ accepts, calls }) =>
  accepts
    .filter(
      ({ callId, tokenHash }) =>
        calls.find(({ id }) => id === callId)?.winnerTokenHash !== tokenHash,
    )
    .map(({ callId }) => `A phone other than the stored winner accepted call ${callId}`);

export const findUnfinishedRows: FindViolations = ({ commands, calls }) => [
  ...commands.filter(({ result }) => result === 'pending').map(({ id }) => `Command ${id}`),
  ...calls.filter(({ status }) => status === 'ringing').map(({ id }) => `Call ${id}`),
];

const findFailedRecoveries: FindViolations = ({ recoveries }) =>
  recoveries.flatMap(({ faultName, failure }) => (failure ? [`${faultName}: ${failure}`] : []));

const findSlowOutageResponses: FindViolations = (evidence) =>
  listOutageRequests(evidence)
    .filter(({ startedAt, endedAt }) => endedAt - startedAt > OUTAGE_RESPONSE_LIMIT_MS)
    .filter(({ status }) => status !== 200)
    .map(describeRequest);

const findUnansweredRequests: FindViolations = ({ requests }) =>
  requests
    .filter(({ status, errorCode }) => !status || status === 500 || (status >= 400 && !errorCode))
    .map(describeRequest);

const findSignOuts: FindViolations = ({ requests, signedOutClients }) => [
  ...requests.filter(({ status }) => status === 401).map(describeRequest),
  ...signedOutClients,
];

/** Without these cases, the other invariants would hold trivially. */
const findMissingCases: FindViolations = (evidence) => {
  const { commands, operationCount, requests } = evidence;
  const hasOpened = (source: string): boolean =>
    commands.some((command) => command.source === source && command.result === 'ok');
  const isPresentByCase = {
    [`${MIN_OPERATION_COUNT} operations`]: operationCount >= MIN_OPERATION_COUNT,
    'an unlock from the app, a call and a PIN': ['app', 'call', 'pin'].every(hasOpened),
    'an unauthorized attempt': commands.some(({ isAuthorized }) => !isAuthorized),
    'a timeout': commands.some(({ result }) => result === 'timeout'),
    'a lost accept': requests.some(({ errorCode }) => errorCode === 'call_already_answered'),
    'a 503 during an outage': listOutageRequests(evidence).some(({ status }) => status === 503),
  };
  return Object.entries(isPresentByCase).flatMap(([name, isPresent]) =>
    isPresent ? [] : [`The run lacks ${name}`],
  );
};

export const INVARIANTS = {
  'No pulse without an authorized, recorded command': findUnauthorizedPulses,
  'No second pulse for one command': findRepeatedPulses,
  'No pulse after its deadline': findLatePulses,
  'No "Opened" without a pulse': findFalseOpenings,
  'Every pulse is in History': findUnreportedPulses,
  'No pass over its limit': findOverusedPasses,
  'One winner per call': findExtraWinners,
  'Nothing left ringing or pending': findUnfinishedRows,
  'Every client recovers by itself': findFailedRecoveries,
  'Requests in an outage fail within 8 s': findSlowOutageResponses,
  'Every failure is a response in the error shape': findUnansweredRequests,
  'Nobody is signed out': findSignOuts,
  'The run covers every case': findMissingCases,
};

export function checkInvariants(evidence: Evidence): { name: string; violations: string[] }[] {
  return Object.entries(INVARIANTS).map(([name, findViolations]) => ({
    name,
    violations: findViolations(evidence),
  }));
}
