import { z } from 'zod';

import type { RelayProtocol, RelayRequest, RelayResponse } from './httpDriver';

function matchesJson({ body }: RelayResponse, schema: z.ZodType): boolean {
  try {
    return schema.safeParse(JSON.parse(body)).success;
  } catch {
    return false;
  }
}

function isSuccess(response: RelayResponse, schema: z.ZodType): boolean {
  return response.status === 200 && matchesJson(response, schema);
}

// `was_on` is the previous state, so false is the normal value.
const shellySetSchema = z.object({ was_on: z.boolean() });
const shellyStatusSchema = z.object({ output: z.boolean() });
const shellyErrorSchema = z.object({ code: z.number(), message: z.string() });

export function createShellyProtocol(switchId: number, holdSeconds: number): RelayProtocol {
  return {
    pulseRequest: {
      method: 'GET',
      path: `/rpc/Switch.Set?id=${switchId}&on=true&toggle_after=${holdSeconds}`,
    },
    statusRequest: { method: 'GET', path: `/rpc/Switch.GetStatus?id=${switchId}` },
    getPulseOutcome: (response) => {
      if (isSuccess(response, shellySetSchema)) return 'pulsed';
      return matchesJson(response, shellyErrorSchema) ? 'relay_error' : undefined;
    },
    isStatusOk: (response) => isSuccess(response, shellyStatusSchema),
  };
}

// 2N reports errors with status 200.
const twoNSuccessSchema = z.object({ success: z.literal(true) });
const twoNErrorSchema = z.object({ success: z.literal(false) });

export function createTwoNProtocol(switchId: number): RelayProtocol {
  return {
    pulseRequest: { method: 'GET', path: `/api/switch/ctrl?switch=${switchId}&action=trigger` },
    statusRequest: { method: 'GET', path: `/api/switch/status?switch=${switchId}` },
    getPulseOutcome: (response) => {
      if (isSuccess(response, twoNSuccessSchema)) return 'pulsed';
      return matchesJson(response, twoNErrorSchema) ? 'relay_error' : undefined;
    },
    isStatusOk: (response) => isSuccess(response, twoNSuccessSchema),
  };
}

// RETURNCODE is a string or a number, depending on the firmware.
const doorBirdSuccessSchema = z.object({ BHA: z.object({ RETURNCODE: z.literal([1, '1']) }) });

export function createDoorBirdProtocol(relayId: string): RelayProtocol {
  return {
    pulseRequest: { method: 'GET', path: `/bha-api/open-door.cgi?r=${relayId}` },
    statusRequest: { method: 'GET', path: '/bha-api/info.cgi' },
    getPulseOutcome: (response) =>
      isSuccess(response, doorBirdSuccessSchema) ? 'pulsed' : undefined,
    isStatusOk: (response) => isSuccess(response, doorBirdSuccessSchema),
  };
}

export function createGenericProtocol(
  pulse: RelayRequest & { expectedText?: string },
  statusPath: string,
): RelayProtocol {
  const isOk = ({ status }: RelayResponse): boolean => status >= 200 && status < 300;
  return {
    pulseRequest: pulse,
    statusRequest: { method: 'GET', path: statusPath },
    getPulseOutcome: (response) =>
      isOk(response) && response.body.includes(pulse.expectedText ?? '') ? 'pulsed' : undefined,
    isStatusOk: isOk,
  };
}
