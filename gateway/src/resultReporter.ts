import { type ApiClient, ApiError, getBackoffDelayMs, unwrapResponse } from '@lintel/api-client';

import { describeError, type Logger } from './logger';
import type { CommandResult } from './pulseCoordinator';

export interface ResultReporter {
  /** Resolves after the first attempt. Failed attempts are repeated until one is answered. */
  reportResult: (commandId: string, result: CommandResult) => Promise<void>;
  /** Repeats the waiting reports without their backoff delay. */
  flushReports: () => Promise<void>;
  /** Makes one last attempt for each waiting report. */
  stop: () => Promise<void>;
}

function isPermanentFailure(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500 && error.status !== 429;
}

export function createResultReporter(api: ApiClient, logger: Logger): ResultReporter {
  const retries = new Map<
    string,
    { timer: ReturnType<typeof setTimeout>; resendReport: () => Promise<void> }
  >();
  let isStopped = false;

  async function sendReport(
    commandId: string,
    result: CommandResult,
    failureCount = 0,
  ): Promise<void> {
    clearTimeout(retries.get(commandId)?.timer);
    retries.delete(commandId);
    try {
      await unwrapResponse(
        api.POST('/api/v1/gateway/commands/{id}/result', {
          params: { path: { id: commandId } },
          body: { outcome: result.outcome, pulseId: result.pulseId },
        }),
      );
    } catch (error) {
      const fields = { commandId, outcome: result.outcome, error: describeError(error) };
      if (isStopped || isPermanentFailure(error)) {
        logger.error(fields, 'Result report dropped');
        return;
      }
      if (failureCount === 0) logger.warn(fields, 'Result report failed and will be repeated');
      const resendReport = (): Promise<void> => sendReport(commandId, result, failureCount + 1);
      retries.set(commandId, {
        resendReport,
        timer: setTimeout(resendReport, getBackoffDelayMs(failureCount)),
      });
    }
  }

  async function flushReports(): Promise<void> {
    await Promise.all([...retries.values()].map(({ resendReport }) => resendReport()));
  }

  return {
    reportResult: sendReport,
    flushReports,
    stop: () => {
      isStopped = true;
      return flushReports();
    },
  };
}
