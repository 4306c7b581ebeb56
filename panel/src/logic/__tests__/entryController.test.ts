import { createTestPanel, type TestPanel } from '../../testing/createTestPanel';
import { startQrScan } from '../qrScanner';

let context: TestPanel;

beforeEach(async () => {
  jest.useFakeTimers();
  context = await createTestPanel();
});
afterEach(() => jest.useRealTimers());

const ENTRY_ROUTE = 'POST /panel/entries';
const submitPin = () => context.panel.entries.submitCode({ kind: 'pin', code: '483920' });
const getState = () => context.panel.entries.store.getState();

test.each([
  ['ok', true],
  ['denied', false],
  ['offline', false],
  ['timeout', false],
])('result %s sets isDoorOpen to %s', async (result, expected) => {
  context.routes[ENTRY_ROUTE] = () => ({ result, messageKey: null });

  await submitPin();

  expect(context.panel.visit.getState().isDoorOpen).toBe(expected);
});

test('keeps the PIN when the server asks for the unit', async () => {
  context.routes[ENTRY_ROUTE] = () => ({ result: 'denied', messageKey: 'pin_unit_required' });

  await submitPin();

  expect(getState()).toEqual({ phase: 'needsUnit', code: '483920' });
});

test('never repeats an entry that failed', async () => {
  context.routes[ENTRY_ROUTE] = () => Promise.reject(new Error('offline'));

  await submitPin();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(getState()).toMatchObject({ refusal: { reason: 'network_error' } });
  expect(context.getRequestBodies(ENTRY_ROUTE)).toHaveLength(1);
});

test('ignores a second code while one is being checked', async () => {
  await Promise.all([submitPin(), submitPin()]);

  expect(context.getRequestBodies(ENTRY_ROUTE)).toHaveLength(1);
});

test('reports a QR code that stays in view once', async () => {
  const { camera } = context.adapters;
  const onCode = jest.fn();
  camera.readQrCode.mockResolvedValueOnce(null).mockResolvedValue('pass-code');

  startQrScan(camera, onCode);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(onCode.mock.calls).toEqual([['pass-code']]);
});

test('drops a QR code that is decoded after the scan has stopped', async () => {
  const { camera } = context.adapters;
  const onCode = jest.fn();
  camera.readQrCode.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 50, 'pass-code')));
  const stopScan = startQrScan(camera, onCode);
  await jest.advanceTimersByTimeAsync(10);

  stopScan();
  await jest.advanceTimersByTimeAsync(100);

  expect(onCode).not.toHaveBeenCalled();
});
