import type { Evidence } from './evidence';
import type { checkInvariants } from './invariants';

const LISTED_VIOLATION_COUNT = 5;

export function printRow(label: string, value: string): void {
  console.log(`${label.padEnd(52)}${value}`);
}

export function printReport(evidence: Evidence, results: ReturnType<typeof checkInvariants>): void {
  console.log();
  for (const { name, violations } of results) {
    printRow(name, violations.length ? `FAILED (${violations.length})` : 'ok');
    for (const line of violations.slice(0, LISTED_VIOLATION_COUNT)) console.log(`    ${line}`);
  }
  const { operationCount, requests, calls, commands, pulses } = evidence;
  const countResults = (result: string): string =>
    `${commands.filter((command) => command.result === result).length} ${result}`;
  console.log(
    `\n${operationCount} operations, ${requests.length} requests, ${calls.length} calls,`,
    `${pulses.length} pulses. Unlocks:`,
    `${['ok', 'denied', 'offline', 'timeout'].map(countResults).join(', ')}.`,
  );
}
