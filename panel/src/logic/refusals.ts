import type en from '../locales/en';
import type { Refusal } from './entryController';

export interface RefusalPresentation {
  textKey: keyof typeof en.refusals;
  /** True when repeating the same action can succeed now. */
  canRetry: boolean;
}

export function getRefusalPresentation({ kind, reason }: Refusal): RefusalPresentation {
  switch (reason) {
    case 'pass_not_started':
    case 'pass_outside_hours':
    case 'pass_expired':
    case 'pass_revoked':
    case 'pass_used_up':
    case 'pass_wrong_entrance':
    case 'pin_entry_paused':
    case 'entrance_offline':
      return { textKey: reason, canRetry: false };
    case 'not_granted':
    case 'pass_entrance_unsupported':
      return { textKey: 'pass_wrong_entrance', canRetry: false };
    case 'pass_unknown':
      return { textKey: kind === 'pin' ? 'pin_unknown' : 'pass_unknown', canRetry: true };
    case 'entrance_timeout':
    case 'command_expired':
      return { textKey: 'entrance_timeout', canRetry: true };
    case 'rate_limited':
      return { textKey: reason, canRetry: true };
    default:
      return { textKey: 'network_error', canRetry: true };
  }
}
