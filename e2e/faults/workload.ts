import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { ApiError, NetworkError, unwrapResponse } from '@lintel/api-client';
import fc from 'fast-check';

import type { Client } from './client';
import type { Observations } from './evidence';
import { selectItem, type Site } from './site';

const OPERATION_INTERVAL_MS = 45;
const MAX_CONCURRENT_OPERATIONS = 16;
const MAX_OPERATION_COUNT = 15_000;

const operationArbitrary = fc.record({
  kind: fc.constantFrom('unlock', 'unlock', 'unlock', 'pin', 'pin', 'call'),
  entranceIndex: fc.nat(999),
  unitIndex: fc.nat(999),
  variant: fc.nat(999),
});

type Operation = typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** The client has recorded the failed request, and the invariants check it. */
export function ignoreRequestError(error: unknown): undefined {
  if (error instanceof ApiError || error instanceof NetworkError) return undefined;
  throw error;
}

function createKeyHeader(key: string): { 'Idempotency-Key': string } {
  return { 'Idempotency-Key': key };
}

export class Workload {
  constructor(
    private readonly site: Site,
    private readonly observations: Observations,
  ) {}

  /** Starts operations in the order that `seed` gives, until `isFinished` returns true. */
  async run(seed: number, isFinished: () => boolean): Promise<void> {
    const options = { seed, numRuns: MAX_OPERATION_COUNT, unbiased: true };
    const runningOperations = new Set<Promise<unknown>>();
    for (const operation of fc.sample(operationArbitrary, options)) {
      if (isFinished()) break;
      this.observations.operationCount++;
      const execution = this.executeOperation(operation)
        .catch(ignoreRequestError)
        .finally(() => runningOperations.delete(execution));
      runningOperations.add(execution);
      await sleep(OPERATION_INTERVAL_MS);
      if (runningOperations.size >= MAX_CONCURRENT_OPERATIONS) {
        await Promise.race(runningOperations);
      }
    }
    await Promise.all(runningOperations);
  }

  /** Resolves to whether the entrance opened. */
  unlockEntrance({ api }: Client, id: string, key = randomUUID()): Promise<boolean> {
    const params = { path: { id }, header: createKeyHeader(key) };
    const request = api.POST('/api/v1/entrances/{id}/unlock', { params, body: {} });
    return this.recordOpening(key, unwrapResponse(request));
  }

  private async recordOpening(
    idempotencyKey: string,
    request: Promise<{ result: string }>,
  ): Promise<boolean> {
    const isOpened = (await request.catch(ignoreRequestError))?.result === 'ok';
    if (isOpened) this.observations.openings.push({ idempotencyKey, at: Date.now() });
    return isOpened;
  }

  private executeOperation(operation: Operation): Promise<unknown> {
    if (operation.kind === 'call') return this.executeCall(operation);
    return operation.kind === 'pin' ? this.enterPin(operation) : this.tapUnlock(operation);
  }

  /** One tap in ten arrives twice with the same key. */
  private tapUnlock({ entranceIndex, unitIndex, variant }: Operation): Promise<unknown> {
    const phone = selectItem(selectItem(this.site.units, unitIndex).phones, variant);
    const { id } = selectItem(this.site.entrances, entranceIndex);
    const key = randomUUID();
    const keys = variant < 100 ? [key, key] : [key];
    return Promise.all(keys.map((sameKey) => this.unlockEntrance(phone, id, sameKey)));
  }

  /** One PIN in five is entered at three keypads at once, which race for its last use. */
  private enterPin({ entranceIndex, unitIndex, variant }: Operation): Promise<unknown> {
    const body = { kind: 'pin', code: selectItem(this.site.pins, unitIndex) } as const;
    return Promise.all(
      (variant < 200 ? [0, 1, 2] : [0]).map((offset) => {
        const { api } = selectItem(this.site.entrances, entranceIndex + offset).panel;
        const key = randomUUID();
        const params = { header: createKeyHeader(key) };
        const request = api.POST('/api/v1/panel/entries', { params, body });
        return this.recordOpening(key, unwrapResponse(request));
      }),
    );
  }

  /** All of the unit's phones accept at once. One visitor in five hangs up at the same time. */
  private async executeCall({ entranceIndex, unitIndex, variant }: Operation): Promise<void> {
    const { api } = selectItem(this.site.entrances, entranceIndex).panel;
    const unit = selectItem(this.site.units, unitIndex);
    const body = { unitId: unit.id };
    const { id } = await unwrapResponse(api.POST('/api/v1/panel/calls', { body }));
    const answers = Promise.all(
      unit.phones.map((phone) => this.answerCall(phone, id).catch(ignoreRequestError)),
    );
    if (variant >= 200) await answers;
    const hangUp = api.POST('/api/v1/panel/calls/{id}/end', { params: { path: { id } } });
    await Promise.all([answers, hangUp.catch(ignoreRequestError)]);
  }

  private async answerCall({ api, tokenHash }: Client, id: string): Promise<void> {
    await unwrapResponse(api.POST('/api/v1/calls/{id}/accept', { params: { path: { id } } }));
    this.observations.accepts.push({ callId: id, tokenHash });
    const key = randomUUID();
    const params = { path: { id }, header: createKeyHeader(key) };
    await this.recordOpening(
      key,
      unwrapResponse(api.POST('/api/v1/calls/{id}/unlock', { params })),
    );
  }
}
