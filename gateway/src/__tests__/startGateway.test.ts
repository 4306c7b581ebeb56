import fc from 'fast-check';

import { HEARTBEAT_INTERVAL_MS } from '../heartbeat';
import { startGateway } from '../startGateway';

const entranceId = 'entrance-1';

async function startTestGateway() {
  let stream: ReadableStreamDefaultController | undefined;
  const claimedIds = new Set<string>();
  const server = {
    status: 200,
    isStreamAvailable: true,
    remainingMs: 8_000,
    claimDelayMs: 0,
    commands: [] as object[],
    results: [] as object[],
    heartbeats: [] as object[],
    sendEvent: (event: object) =>
      stream?.enqueue(Buffer.from(`data: ${JSON.stringify(event)}\n\n`)),
    sendCommand: (commandId: string) => server.sendEvent({ type: 'unlock_command', commandId }),
    closeStream: () => stream?.close(),
  };

  async function fetch(request: Request) {
    const [action, id = ''] = request.url.split('/').reverse();
    if (server.status !== 200) return new Response(null, { status: server.status });
    if (action === 'events') {
      if (!server.isStreamAvailable) return new Response(null, { status: 503 });
      const body = new ReadableStream({ start: (controller) => (stream = controller) });
      server.sendEvent({ type: 'ready' });
      return new Response(body);
    }
    if (action === 'commands') return Response.json(server.commands);
    if (action === 'claim') {
      if (claimedIds.has(id)) return new Response(null, { status: 409 });
      claimedIds.add(id);
      await new Promise((resolve) => setTimeout(resolve, server.claimDelayMs));
      return Response.json({ entranceId, remainingMs: server.remainingMs });
    }
    server[action === 'result' ? 'results' : 'heartbeats'].push(await request.json());
    return Response.json({ entrances: [] });
  }

  const driver = {
    pulse: jest.fn().mockResolvedValue({ outcome: 'pulsed' }),
    checkReachability: jest.fn().mockResolvedValue(true),
  };
  const onUnauthorized = jest.fn();
  const gateway = startGateway({
    baseUrl: 'https://api.test',
    token: 'token',
    fetch,
    logger: { info: jest.fn(), warn: jest.fn(), error: jest.fn() },
    relays: new Map([[entranceId, { driver, holdMs: 3_000 }]]),
    onUnauthorized,
  });
  await jest.advanceTimersByTimeAsync(0);
  return { gateway, server, driver, onUnauthorized };
}

const createHeartbeat = (reachable: boolean) => ({ entrances: [{ entranceId, reachable }] });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('pulses and reports once for a command that is delivered twice', async () => {
  const { server, driver } = await startTestGateway();

  server.sendCommand('command-1');
  server.sendCommand('command-1');
  await jest.advanceTimersByTimeAsync(10);

  expect(driver.pulse).toHaveBeenCalledTimes(1);
  expect(server.results).toEqual([{ outcome: 'pulsed', pulseId: expect.any(String) }]);
});

test('pulses only if the claim took less than the remaining time, whatever the date', async () => {
  const durationArbitrary = fc.integer({ min: 1, max: 8_000 });
  const property = fc.asyncProperty(
    durationArbitrary,
    durationArbitrary,
    fc.integer(),
    async (remainingMs, claimDelayMs, dateOffsetMs) => {
      jest.clearAllTimers();
      const { server, driver } = await startTestGateway();
      Object.assign(server, { remainingMs, claimDelayMs });

      server.sendCommand('command-1');
      await jest.advanceTimersByTimeAsync(0);
      jest.setSystemTime(Date.now() + dateOffsetMs);
      await jest.advanceTimersByTimeAsync(claimDelayMs);

      const isInTime = claimDelayMs < remainingMs;
      expect(driver.pulse).toHaveBeenCalledTimes(isInTime ? 1 : 0);
      expect(server.results).toMatchObject([{ outcome: isInTime ? 'pulsed' : 'expired' }]);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 40, examples: [[500, 500, 0]] });
});

test('executes a command that was published while the stream was down', async () => {
  const { server, driver } = await startTestGateway();

  server.closeStream();
  server.commands = [{ commandId: 'command-1', entranceId }];
  await jest.advanceTimersByTimeAsync(1_000);

  expect(driver.pulse).toHaveBeenCalledTimes(1);
});

test('repeats the report but not the pulse across a server restart', async () => {
  const { server, driver } = await startTestGateway();
  driver.pulse.mockImplementation(async () => {
    server.status = 502;
    return { outcome: 'pulsed' };
  });

  server.sendCommand('command-1');
  await jest.advanceTimersByTimeAsync(60_000);
  server.status = 200;
  await jest.advanceTimersByTimeAsync(20_000);

  expect(driver.pulse).toHaveBeenCalledTimes(1);
  expect(server.results).toMatchObject([{ outcome: 'pulsed' }]);
});

test('reports a reachable relay as soon as the stream connects', async () => {
  const { server } = await startTestGateway();

  expect(server.heartbeats).toEqual([createHeartbeat(true)]);
});

test('reports a relay unreachable when its check fails', async () => {
  const { server, driver } = await startTestGateway();

  driver.checkReachability.mockRejectedValue(new Error('EHOSTUNREACH'));
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(server.heartbeats.at(-1)).toEqual(createHeartbeat(false));
});

test('reports a relay unreachable while the stream is down', async () => {
  const { server } = await startTestGateway();

  server.isStreamAvailable = false;
  server.closeStream();
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(server.heartbeats.at(-1)).toEqual(createHeartbeat(false));
});

test('stop waits for the result of a running command', async () => {
  const { gateway, server } = await startTestGateway();
  server.claimDelayMs = 500;
  server.sendCommand('command-1');
  await jest.advanceTimersByTimeAsync(0);

  const resultCountAtStop = gateway.stop().then(() => server.results.length);
  await jest.advanceTimersByTimeAsync(500);

  expect(await resultCountAtStop).toBe(1);
});

test('stop reports the relays unreachable', async () => {
  const { gateway, server } = await startTestGateway();

  await gateway.stop();

  expect(server.heartbeats.at(-1)).toEqual(createHeartbeat(false));
});

test('stops itself when the token is revoked', async () => {
  const { server, onUnauthorized } = await startTestGateway();

  server.status = 401;
  await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
