export { getBackoffDelayMs } from './backoff';
export { type CandidateQueue, createCandidateQueue } from './candidateQueue';
export { type ApiClient, createApiClient, unwrapResponse } from './client';
export { ApiError, type ErrorDetails, NetworkError } from './errors';
export { type EventStream, type EventStreamOptions, openEventStream } from './eventStream';
export type { paths } from './schema';
export type { ConnectionOptions, ErrorCode, Fetch, Schemas, StreamEvent } from './types';
export { isUnitNumber } from './units';
export { getUnlockFailure } from './unlockFailure';
