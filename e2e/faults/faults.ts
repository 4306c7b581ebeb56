import { setTimeout as sleep } from 'node:timers/promises';

import type { Outage } from './evidence';
import type { RestartableProcess } from './restartableProcess';
import type { FaultStack } from './stack';

export interface Fault {
  name: string;
  affectsJobs?: boolean;
  /** Resolves once the fault's cause is removed. */
  inject: () => Promise<void>;
}

/** After `signal` aborts, nothing is restarted. */
export function listFaults(stack: FaultStack, outages: Outage[], signal: AbortSignal): Fault[] {
  const { firstApi, secondApi, jobProcesses, postgres, redis, gatewayLink } = stack;
  const holdFault = (durationMs: number): Promise<void> => sleep(durationMs, undefined, { signal });

  async function restartProcesses(targets: RestartableProcess[], downtimeMs = 0): Promise<void> {
    await Promise.all(targets.map((target) => target.kill()));
    await holdFault(downtimeMs);
    await Promise.all(targets.map((target) => target.start()));
  }

  async function restartDataServer(server: RestartableProcess, downtimeMs: number): Promise<void> {
    const startedAt = Date.now();
    await restartProcesses([server], downtimeMs);
    outages.push({ startedAt, endedAt: Date.now() });
  }

  async function restartPostgresDuringReconnect(): Promise<void> {
    // A Redis restart closes every stream.
    await Promise.all([restartDataServer(postgres, 6_000), restartDataServer(redis, 0)]);
  }

  async function interruptGatewayLink(): Promise<void> {
    // The delay leaves claims and reports in transit when the link drops.
    gatewayLink.delayMs = 300;
    await holdFault(1_500);
    gatewayLink.blockConnections();
    await holdFault(2_000);
    gatewayLink.allowConnections();
  }

  async function delayGatewayLink(): Promise<void> {
    // A command is claimed after 6 s, in time, but the claim's reply arrives after the deadline.
    gatewayLink.delayMs = 3_000;
    await holdFault(9_000);
    gatewayLink.allowConnections();
  }

  return [
    { name: 'Kill the first API process', inject: () => restartProcesses([firstApi]) },
    { name: 'Kill the second API process', inject: () => restartProcesses([secondApi]) },
    { name: 'Cut the gateway link', inject: interruptGatewayLink },
    {
      name: 'Kill Redis for 4 s',
      affectsJobs: true,
      inject: () => restartDataServer(redis, 4_000),
    },
    { name: 'Delay the gateway link by 3 s', inject: delayGatewayLink },
    {
      // Longer than an unlock's deadline plus the client's margin.
      name: 'Kill PostgreSQL for 10 s',
      affectsJobs: true,
      inject: () => restartDataServer(postgres, 10_000),
    },
    {
      name: 'Kill PostgreSQL while all clients reconnect',
      inject: restartPostgresDuringReconnect,
    },
    { name: 'Restart Redis at once', affectsJobs: true, inject: () => restartDataServer(redis, 0) },
    {
      name: 'Kill both API processes, workers and beat',
      affectsJobs: true,
      inject: () => restartProcesses([firstApi, secondApi, ...jobProcesses]),
    },
  ];
}
