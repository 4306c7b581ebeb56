import {
  type FakeDevice,
  type FakeRelay,
  type FakeRelayOptions,
  startFakeRelayServer,
} from './fakeRelayServer';

export type { FakeRelay, RelayFault } from './fakeRelayServer';

/** A Shelly Gen2 device with switches 0 to 3. */
const shelly: FakeDevice = {
  authentication: 'digest-sha256',
  errorReply: { status: 500, body: { code: -109, message: 'Precondition failed: overtemp!' } },
  handleRequest: (_method, { pathname, searchParams }) => {
    const id = searchParams.get('id') ?? '';
    if (!/^[0-3]$/.test(id)) {
      return {
        status: 500,
        body: { code: -105, message: `Argument 'id', value ${id} not found!` },
      };
    }
    if (pathname === '/rpc/Switch.GetStatus') {
      return { status: 200, body: { id: Number(id), output: false } };
    }
    if (pathname !== '/rpc/Switch.Set') return undefined;
    const pulsedOutput = searchParams.get('on') === 'true' ? id : undefined;
    return { status: 200, body: { was_on: false }, pulsedOutput };
  },
};

const twoN: FakeDevice = {
  authentication: 'digest-md5',
  errorReply: { status: 200, body: { success: false, error: { code: 14 } } },
  handleRequest: (_method, { pathname, searchParams }) => {
    const id = searchParams.get('switch') ?? '';
    if (pathname === '/api/switch/status') {
      const switches = [{ switch: Number(id), active: false }];
      return { status: 200, body: { success: true, result: { switches } } };
    }
    if (pathname !== '/api/switch/ctrl' || searchParams.get('action') !== 'trigger') {
      return undefined;
    }
    return { status: 200, body: { success: true }, pulsedOutput: id };
  },
};

const doorBird: FakeDevice = {
  authentication: 'digest-md5',
  errorReply: { status: 423, body: 'Locked' },
  handleRequest: (_method, { pathname, searchParams }) => {
    const reply = { status: 200, body: { BHA: { RETURNCODE: '1' } } };
    if (pathname === '/bha-api/info.cgi') return reply;
    if (pathname !== '/bha-api/open-door.cgi') return undefined;
    return { ...reply, pulsedOutput: searchParams.get('r') ?? '1' };
  },
};

/** Opens on `PUT /door/1` with the body `<cmd>open</cmd>`, and answers `GET /status`. */
const genericDevice: FakeDevice = {
  authentication: 'basic',
  errorReply: { status: 403, body: 'Forbidden' },
  handleRequest: (method, { pathname }, body) => {
    if (pathname === '/status') return { status: 200, body: 'OK' };
    if (method !== 'PUT' || pathname !== '/door/1' || body !== '<cmd>open</cmd>') return undefined;
    return { status: 200, body: '<statusCode>1</statusCode>', pulsedOutput: '1' };
  },
};

export function startFakeShelly(options: FakeRelayOptions = {}): Promise<FakeRelay> {
  return startFakeRelayServer(shelly, options);
}

export function startFakeTwoN(options: FakeRelayOptions = {}): Promise<FakeRelay> {
  return startFakeRelayServer(twoN, options);
}

export function startFakeDoorBird(options: FakeRelayOptions = {}): Promise<FakeRelay> {
  return startFakeRelayServer(doorBird, options);
}

export function startFakeGenericRelay(options: FakeRelayOptions = {}): Promise<FakeRelay> {
  return startFakeRelayServer(genericDevice, options);
}
