import { unwrapResponse } from '@lintel/api-client';

import { waitUntil } from '../../dev/stack/waitUntil';
import { expireCall, readRows } from './database';
import type { Recovery } from './evidence';
import { selectItem, type Site } from './site';
import type { FaultStack } from './stack';
import { ignoreRequestError, type Workload } from './workload';

/** A stream's longest backoff, a gateway heartbeat and a periodic job take 25 s in series. */
const RECOVERY_TIMEOUT_MS = 30_000;

export interface RecoveryContext {
  stack: FaultStack;
  site: Site;
  workload: Workload;
}

type WaitForCheck = <Value>(
  description: string,
  getValue: () => Promise<Value | false | undefined> | Value | false | undefined,
) => Promise<Value>;

/** Each panel rings one unit, so that every stream has to deliver an event. */
async function checkStreams({ site }: RecoveryContext, waitForCheck: WaitForCheck): Promise<void> {
  await waitForCheck('every stream is open', () =>
    site.clients.every((client) => client.isConnected),
  );
  await Promise.all(
    site.units.map(async (unit, index) => {
      const { panel } = selectItem(site.entrances, index);
      const clients = [panel, ...unit.phones, ...unit.listeners];
      const callIds: string[] = [];
      await waitForCheck(`${panel.name} and its unit receive events`, async () => {
        if (clients.every((client) => callIds.some((id) => client.hasCallEvent(id)))) return true;
        const body = { unitId: unit.id };
        await unwrapResponse(panel.api.POST('/api/v1/panel/calls', { body }))
          .then(({ id }) => {
            callIds.push(id);
            return panel.api.POST('/api/v1/panel/calls/{id}/end', { params: { path: { id } } });
          })
          .catch(ignoreRequestError);
        return false;
      });
    }),
  );
}

/** Uses the last panel, which the workload does not use, so that only the job ends the call. */
async function checkJobs(
  { site, stack }: RecoveryContext,
  waitForCheck: WaitForCheck,
): Promise<void> {
  const { api } = selectItem(site.entrances, site.entrances.length - 1).panel;
  const body = { unitId: selectItem(site.units, 0).id };
  const { id } = await waitForCheck('a call starts', () =>
    unwrapResponse(api.POST('/api/v1/panel/calls', { body })).catch(ignoreRequestError),
  );
  const { mails } = stack.mailSink;
  const mailCount = mails.length;
  const { email } = selectItem(stack.manifest.phones, mailCount * 2);
  await waitForCheck('a sign-in code is requested', async () => {
    const request = api.POST('/api/v1/auth/code', { body: { email } });
    return (await request.catch(ignoreRequestError))?.response.ok;
  });
  await waitForCheck('the worker sends mail', () => mails.length > mailCount);
  await waitForCheck('the push worker rings', () =>
    stack.pushLog.accepted.some(({ payload }) => payload.callId === id),
  );
  await expireCall(stack.databaseUrl, id);
  await waitForCheck('the periodic job ends an overdue call', async () => {
    const { calls } = await readRows(stack.databaseUrl);
    return calls.some((call) => call.id === id && call.status === 'missed');
  });
}

/** Waits until every client and process works again, and restarts or reconnects none of them. */
export async function measureRecovery(
  context: RecoveryContext,
  fault: { name: string; affectsJobs?: boolean },
): Promise<Recovery> {
  const { site, workload } = context;
  const startTime = performance.now();
  const getElapsedMs = (): number => Math.round(performance.now() - startTime);
  const waitForCheck: WaitForCheck = (description, getValue) =>
    waitUntil(description, getValue, RECOVERY_TIMEOUT_MS - getElapsedMs());
  let failure = null;
  try {
    const phone = selectItem(selectItem(site.units, 0).phones, 0);
    await waitForCheck('the gateway opens an entrance', () =>
      workload.unlockEntrance(phone, selectItem(site.entrances, 0).id),
    );
    await checkStreams(context, waitForCheck);
    if (fault.affectsJobs) await checkJobs(context, waitForCheck);
  } catch (error) {
    failure = (error as Error).message;
  }
  return { faultName: fault.name, durationMs: getElapsedMs(), failure };
}
