import { setTimeout as sleep } from 'node:timers/promises';

import { ServiceGroup } from '../../dev/stack/serviceGroup';
import { SetupError } from '../../dev/stack/setupError';
import { waitUntil } from '../../dev/stack/waitUntil';
import { readRows } from './database';
import { createObservations, type Evidence, type Observations } from './evidence';
import { listFaults } from './faults';
import { checkInvariants, findUnfinishedRows, MIN_OPERATION_COUNT } from './invariants';
import { measureRecovery, type RecoveryContext } from './recovery';
import { printReport, printRow } from './report';
import { startSite } from './site';
import { LOG_DIRECTORY, startFaultStack } from './stack';
import { Workload } from './workload';

const RUN_TIMEOUT_MS = 600_000;
/** The ring deadline, and two intervals of the job that finalizes calls. */
const FINALIZATION_TIMEOUT_MS = 55_000;
const FAULT_INTERVAL_MS = 1_000;

const services = new ServiceGroup();
const shutdownController = new AbortController();

function exitRun(exitCode: number, error?: unknown): void {
  if (shutdownController.signal.aborted) return;
  shutdownController.abort();
  if (error) console.error(error instanceof SetupError ? error.message : error);
  void services.stop().finally(() => process.exit(exitCode));
}

function abortRun(error: unknown): void {
  exitRun(1, error);
}

function readSeed(): number {
  const seed = Number(process.env.FAULTS_SEED ?? 1);
  if (!Number.isSafeInteger(seed)) throw new SetupError('Set FAULTS_SEED to an integer.');
  return seed;
}

async function injectFaults(context: RecoveryContext, observations: Observations): Promise<void> {
  for (const fault of listFaults(context.stack, observations.outages, shutdownController.signal)) {
    await sleep(FAULT_INTERVAL_MS);
    await fault.inject();
    const recovery = await measureRecovery(context, fault);
    observations.recoveries.push(recovery);
    const seconds = (recovery.durationMs / 1000).toFixed(1);
    printRow(fault.name, recovery.failure ? 'NOT RECOVERED' : `recovered in ${seconds} s`);
  }
}

async function collectEvidence(databaseUrl: string, observations: Observations): Promise<Evidence> {
  const deadline = performance.now() + FINALIZATION_TIMEOUT_MS;
  return waitUntil('the rows settle', async () => {
    const evidence = { ...observations, ...(await readRows(databaseUrl)) };
    return (findUnfinishedRows(evidence).length === 0 || performance.now() > deadline) && evidence;
  });
}

/** Resolves to whether every invariant holds. */
async function runFaultTest(): Promise<boolean> {
  const seed = readSeed();
  console.log(`Seed ${seed}. Logs are in ${LOG_DIRECTORY}.\n`);
  const observations = createObservations();
  const stack = await startFaultStack(services, abortRun);
  const site = await startSite(services, stack, observations);
  const workload = new Workload({ ...site, entrances: site.entrances.slice(0, -1) }, observations);
  const context = { stack, site, workload };
  const { failure } = await measureRecovery(context, { name: 'Start' });
  if (failure) throw new Error(`The stack fails before any fault: ${failure}`);

  let hasRemainingFaults = true;
  const isFinished = (): boolean =>
    shutdownController.signal.aborted ||
    (!hasRemainingFaults && observations.operationCount >= MIN_OPERATION_COUNT);
  await Promise.all([
    workload.run(seed, isFinished),
    injectFaults(context, observations).then(() => (hasRemainingFaults = false)),
  ]);

  const evidence = await collectEvidence(stack.databaseUrl, observations);
  const results = checkInvariants(evidence);
  printReport(evidence, results);
  return results.every(({ violations }) => violations.length === 0);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitRun(130));
process.on('uncaughtException', abortRun);
setTimeout(() => abortRun(new Error(`The run exceeded ${RUN_TIMEOUT_MS} ms.`)), RUN_TIMEOUT_MS);
runFaultTest().then((hasPassed) => exitRun(hasPassed ? 0 : 1), abortRun);
