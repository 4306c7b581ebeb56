import type { ErrorCode, paths } from '@lintel/api-client';

import type { FakeState } from './scenarios';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Json<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : void;

type Handler<Operation> = Operation extends {
  parameters: { path?: infer Params; query?: infer Query };
  requestBody?: infer RequestBody;
  responses: infer Responses;
}
  ? (request: {
      state: FakeState;
      params: Params;
      query: NonNullable<Query>;
      body: Json<RequestBody>;
    }) => Json<Responses[Exclude<keyof Responses, 'default'>]>
  : never;

/** Keyed as "get /api/v1/me". The generated API types check each handler's input and result. */
export type Routes = {
  [
    Key in `${Method} ${keyof paths}`
  ]?: Key extends `${infer Verb extends Method} ${infer Path extends keyof paths}`
    ? Handler<paths[Path][Verb]>
    : never;
};

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly details: Record<string, unknown> = {},
  ) {
    super(`The fake server answered ${status} ${code}.`);
  }
}

export function findById<Row extends { id: string }>(rows: Row[], id: string | undefined): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new HttpError(404, 'not_found');
  return row;
}

export function createId(state: FakeState, prefix: string): string {
  return `${prefix}-new-${++state.idCount}`;
}
