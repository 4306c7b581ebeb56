import { createBrowserAdapters } from '../../panel/src/adapters/browserAdapters';
import { mountPanel } from '../../panel/src/mountPanel';
import { createFakeCamera, type FakeCamera } from './fakeCamera';
import { openFakeMicrophone } from './fakeMicrophone';

declare global {
  interface Window {
    fakeCamera: FakeCamera;
  }
}

const TOKEN_KEY = 'lintel.dev.panel.token';
const parameters = new URLSearchParams(location.search);
const token = parameters.get('token');
const pairingCode = parameters.get('code');
const fakeCamera = createFakeCamera();
window.fakeCamera = fakeCamera;

// sessionStorage lets each tab be another entrance's panel.
if (token) sessionStorage.setItem(TOKEN_KEY, token);

const rejectMediaRequest = (): Promise<never> => Promise.reject(new Error('Fake device is broken'));

const panel = mountPanel({
  ...createBrowserAdapters({
    openCamera: parameters.get('camera') === 'broken' ? rejectMediaRequest : fakeCamera.openStream,
    openMicrophone:
      parameters.get('microphone') === 'broken' ? rejectMediaRequest : openFakeMicrophone,
  }),
  tokenStore: {
    getToken: () => sessionStorage.getItem(TOKEN_KEY),
    setToken: (value) =>
      value ? sessionStorage.setItem(TOKEN_KEY, value) : sessionStorage.removeItem(TOKEN_KEY),
  },
});

// A reload repeats a used code, which fails and leaves the stored token in place.
if (pairingCode) panel.session.pairPanel(pairingCode).catch(console.warn);

// Dropping or pasting an image file holds it in front of the camera.
function showTransferredImage(event: Event, transfer: DataTransfer | null): void {
  const file = transfer?.files[0];
  if (!file) return;
  event.preventDefault();
  void fakeCamera.showImage(URL.createObjectURL(file));
}
window.addEventListener('dragover', (event) => event.preventDefault());
window.addEventListener('drop', (event) => showTransferredImage(event, event.dataTransfer));
window.addEventListener('paste', (event) => showTransferredImage(event, event.clipboardData));
window.addEventListener('keydown', ({ key }) => key === 'Escape' && fakeCamera.hideImage());
