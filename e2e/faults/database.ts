import { executeSql } from '../../dev/stack/dataServers';
import type { CallRow, CommandRow } from './evidence';

// Authorization is derived from the grants and passes, not from the result that the server stored.
const COMMANDS_QUERY = `
  SELECT event.id, event.entrance_id AS "entranceId", event.source, event.result,
    split_part(event.idempotency_key, ':', 2) AS "idempotencyKey", event.pulse_id AS "pulseId",
    floor(extract(epoch FROM event.claimed_at) * 1000)::float8 AS "claimedAt",
    floor(extract(epoch FROM event.deadline) * 1000)::float8 AS deadline,
    pass.id AS "passId", pass.max_uses AS "maxUses",
    EXISTS (
      SELECT FROM entrances_accessgrant access_grant
      JOIN properties_membership membership ON membership.id = access_grant.membership_id
      WHERE membership.user_id = event.user_id AND access_grant.entrance_id = event.entrance_id
    ) OR EXISTS (
      SELECT FROM passes_pass_entrances
      WHERE pass_id = pass.id AND entrance_id = event.entrance_id AND pass.revoked_at IS NULL
    ) AS "isAuthorized"
  FROM entrances_unlockevent event
  LEFT JOIN passes_passuse pass_use ON pass_use.unlock_event_id = event.id
  LEFT JOIN passes_pass pass ON pass.id = pass_use.guest_pass_id`;

const CALLS_QUERY = `
  SELECT call.id, call.status, session.token_hash AS "winnerTokenHash"
  FROM calls_call call LEFT JOIN accounts_session session ON session.id = call.answered_session_id`;

export async function readRows(
  databaseUrl: string,
): Promise<{ commands: CommandRow[]; calls: CallRow[] }> {
  return {
    commands: await executeSql<CommandRow>(databaseUrl, COMMANDS_QUERY),
    calls: await executeSql<CallRow>(databaseUrl, CALLS_QUERY),
  };
}

/** Gives the periodic job an overdue call without a 45 s wait. */
export async function expireCall(databaseUrl: string, callId: string): Promise<void> {
  await executeSql(databaseUrl, 'UPDATE calls_call SET deadline = now() WHERE id = $1', [callId]);
}
