export interface PulseResult {
  /** `relay_error` and `expired` mean that the relay did not switch. Other failures are `unknown`. */
  outcome: 'pulsed' | 'relay_error' | 'expired' | 'unknown';
  /** For the local log only. */
  detail?: string;
}

export interface RelayDriver {
  /** Triggers the relay at most once, and only while `hasTimeLeft()` returns true. */
  pulse: (hasTimeLeft: () => boolean) => Promise<PulseResult>;
  /** Never triggers the relay. May reject with the reason why the relay is unreachable. */
  checkReachability: () => Promise<boolean>;
}

export interface Relay {
  driver: RelayDriver;
  /** Commands that arrive within this time after a pulse share that pulse. */
  holdMs: number;
}
