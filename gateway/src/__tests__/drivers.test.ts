import {
  type FakeRelay,
  type RelayFault,
  startFakeDoorBird,
  startFakeGenericRelay,
  startFakeShelly,
  startFakeTwoN,
} from '../../../dev/relays';
import { relaySchema } from '../config';
import { createRelay } from '../relays/createRelay';

const password = 'relay-password';
const hasTimeLeft = () => true;
const genericSettings = {
  authentication: 'basic',
  pulse: { method: 'PUT', path: '/door/1', body: '<cmd>open</cmd>', expectedText: '>1<' },
  statusPath: '/status',
};

let fake: FakeRelay;
afterEach(() => fake.close());

function createDriver(settings: object) {
  const entranceIds = [crypto.randomUUID()];
  const config = { entranceIds, url: fake.url, username: 'admin', password, ...settings };
  return createRelay(relaySchema.parse(config)).driver;
}

describe.each([
  { driver: 'shelly', startFake: startFakeShelly, settings: { output: 2 }, output: '2' },
  { driver: '2n', startFake: startFakeTwoN, settings: { output: 3 }, output: '3' },
  { driver: 'doorbird', startFake: startFakeDoorBird, settings: { output: 'a@2' }, output: 'a@2' },
  { driver: 'http', startFake: startFakeGenericRelay, settings: genericSettings, output: '1' },
])('$driver driver', ({ driver, startFake, settings, output }) => {
  const createSubject = (overrides = {}) => createDriver({ driver, ...settings, ...overrides });

  beforeEach(async () => {
    fake = await startFake({ password });
  });

  test('pulses the configured output exactly once', async () => {
    const result = await createSubject().pulse(hasTimeLeft);

    expect(result).toEqual({ outcome: 'pulsed' });
    expect(fake.pulses).toMatchObject([{ output }]);
  });

  test('checks reachability without a pulse', async () => {
    await expect(createSubject().checkReachability()).resolves.toBe(true);

    expect(fake.pulses).toEqual([]);
  });

  test('fails the reachability check with a wrong password', async () => {
    await expect(createSubject({ password: 'wrong' }).checkReachability()).rejects.toThrow('401');
  });

  test('returns relay_error for a wrong password', async () => {
    const result = await createSubject({ password: 'wrong' }).pulse(hasTimeLeft);

    expect(result.outcome).toBe('relay_error');
  });

  test("returns relay_error for the device's error reply", async () => {
    fake.fault = 'error';

    expect((await createSubject().pulse(hasTimeLeft)).outcome).toBe('relay_error');
  });

  test('returns relay_error when the connection is refused', async () => {
    await fake.close();

    expect((await createSubject().pulse(hasTimeLeft)).outcome).toBe('relay_error');
  });

  test.each<RelayFault>(['reset', 'malformed_reply', 'redirect'])(
    'returns unknown without a second pulse on %s',
    async (fault) => {
      fake.fault = fault;

      const result = await createSubject().pulse(hasTimeLeft);

      expect(result.outcome).toBe('unknown');
      expect(fake.pulses).toHaveLength(1);
    },
  );

  test('returns unknown when the reply times out', async () => {
    fake.fault = 'no_reply';

    const result = await createSubject({ timeoutSeconds: 0.2 }).pulse(hasTimeLeft);

    expect(result.outcome).toBe('unknown');
  });

  test('sends nothing after the deadline', async () => {
    const result = await createSubject().pulse(() => false);

    expect(result.outcome).toBe('expired');
    expect(fake).toMatchObject({ pulses: [], challengeCount: 0 });
  });
});

describe('digest exchange', () => {
  beforeEach(async () => {
    fake = await startFakeShelly({ password });
  });

  test('does not answer a challenge that arrives after the deadline', async () => {
    const result = await createDriver({ driver: 'shelly' }).pulse(() => fake.challengeCount === 0);

    expect(result.outcome).toBe('expired');
    expect(fake).toMatchObject({ pulses: [], challengeCount: 1 });
  });

  test('reuses the nonce of the reachability check', async () => {
    const driver = createDriver({ driver: 'shelly' });
    await driver.checkReachability();

    await driver.pulse(hasTimeLeft);

    expect(fake).toMatchObject({ pulses: [{ output: '0' }], challengeCount: 1 });
  });

  test('pulses once when the cached nonce is stale', async () => {
    const driver = createDriver({ driver: 'shelly' });
    await driver.checkReachability();
    fake.rotateNonce();

    const result = await driver.pulse(hasTimeLeft);

    expect(result.outcome).toBe('pulsed');
    expect(fake.pulses).toHaveLength(1);
  });
});

test('a Shelly without a password is told to release after holdSeconds', async () => {
  fake = await startFakeShelly();

  await createDriver({ driver: 'shelly', password: undefined, holdSeconds: 5 }).pulse(hasTimeLeft);

  expect(fake.pulses).toMatchObject([{ url: '/rpc/Switch.Set?id=0&on=true&toggle_after=5' }]);
});
