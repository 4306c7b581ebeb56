/** What a run observed. Times are epoch milliseconds on the one machine's clock. */

export interface Pulse {
  entranceId: string;
  at: number;
  /** From the gateway's log. Null if no command accounts for the pulse. */
  commandId: string | null;
  pulseId: string | null;
}

/** An unlock that a phone or panel would show as "Opened". */
export interface Opening {
  idempotencyKey: string;
  at: number;
}

export interface Accept {
  callId: string;
  tokenHash: string;
}

export interface RequestRecord {
  route: string;
  startedAt: number;
  endedAt: number;
  /** Null if no response arrived. */
  status: number | null;
  /** The code of a body in the API's error shape. */
  errorCode: string | null;
}

export interface Outage {
  startedAt: number;
  endedAt: number;
}

export interface Recovery {
  faultName: string;
  durationMs: number;
  /** The check that still failed at the recovery timeout. */
  failure: string | null;
}

export interface Observations {
  operationCount: number;
  pulses: Pulse[];
  openings: Opening[];
  /** The accepts that succeeded. */
  accepts: Accept[];
  requests: RequestRecord[];
  /** The periods in which PostgreSQL or Redis was down. */
  outages: Outage[];
  recoveries: Recovery[];
  signedOutClients: string[];
}

export interface CommandRow {
  id: string;
  entranceId: string;
  idempotencyKey: string;
  source: string;
  result: string;
  isAuthorized: boolean;
  claimedAt: number | null;
  deadline: number;
  pulseId: string | null;
  passId: string | null;
  maxUses: number | null;
}

export interface CallRow {
  id: string;
  status: string;
  winnerTokenHash: string | null;
}

export interface Evidence extends Observations {
  commands: CommandRow[];
  calls: CallRow[];
}

export function createObservations(): Observations {
  return {
    operationCount: 0,
    pulses: [],
    openings: [],
    accepts: [],
    requests: [],
    outages: [],
    recoveries: [],
    signedOutClients: [],
  };
}
