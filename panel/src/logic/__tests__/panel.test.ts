import {
  createTestPanel,
  flushPromises,
  type TestPanel,
  unit,
} from '../../testing/createTestPanel';
import { DOOR_OPEN_DISPLAY_MS, HOST_WAIT_TIMEOUT_MS, IDLE_TIMEOUT_MS } from '../panel';

let context: TestPanel;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestPanel();
});
afterEach(() => jest.useRealTimers());

test('returns to the home screen and the default language when idle', async () => {
  context.panel.visit.setState({ screen: 'keypad', language: 'fr' });

  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(context.panel.visit.getState()).toMatchObject({ screen: 'home', language: 'en' });
});

test('a touch postpones the idle reset', async () => {
  context.panel.showScreen('keypad');
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);

  context.panel.restartIdleTimer();
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);

  expect(context.panel.visit.getState().screen).toBe('keypad');
});

test('a call outlasts the idle timeout and the door notice', async () => {
  await context.panel.calls.startCall(unit);
  await context.sendCallUpdate({ status: 'answered', answeredPeerId: 'a' });

  await context.sendEvent({ type: 'door_opened' });
  await jest.advanceTimersByTimeAsync(2 * IDLE_TIMEOUT_MS);

  expect(context.panel.calls.store.getState().phase).toBe('live');
});

test("a guest's refusal stays for as long as the host can open the door", async () => {
  context.routes['POST /panel/entries'] = () => ({ result: 'denied', hostNotified: true });
  await context.panel.entries.submitCode({ kind: 'pin', code: '483920' });

  await jest.advanceTimersByTimeAsync(HOST_WAIT_TIMEOUT_MS - 1);

  expect(context.panel.entries.store.getState().phase).toBe('refused');
});

test.each([
  [DOOR_OPEN_DISPLAY_MS - 1, true],
  [DOOR_OPEN_DISPLAY_MS, false],
])('%i ms after door_opened, isDoorOpen is %s', async (elapsedMs, expected) => {
  await context.sendEvent({ type: 'door_opened' });

  await jest.advanceTimersByTimeAsync(elapsedMs);

  expect(context.panel.visit.getState().isDoorOpen).toBe(expected);
});

test('pairing stores the token and connects', async () => {
  const { panel, routes, adapters } = await createTestPanel(null);
  routes['POST /site-devices/pair'] = () => ({ token: 'new-token' });

  await panel.session.pairPanel('ABCD2345');
  await flushPromises();

  expect(adapters.tokenStore.getToken()).toBe('new-token');
  expect(panel.session.store.getState()).toMatchObject({ status: 'paired', isConnected: true });
});

test('a revoked token is deleted and the camera is closed', async () => {
  context.routes['GET /events'] = () => new Response(null, { status: 401 });

  context.panel.session.reconnect();
  await flushPromises();

  expect(context.adapters.tokenStore.getToken()).toBeNull();
  expect(context.adapters.camera.setEnabled).toHaveBeenLastCalledWith(false);
});

test("a reconnection applies the entrance's current settings", async () => {
  context.routes['GET /panel'] = () => ({ hasCamera: false });

  context.panel.session.reconnect();
  await flushPromises();

  expect(context.adapters.camera.setEnabled).toHaveBeenLastCalledWith(false);
});
