import './intlPolyfills';

import { registerApp } from './registerApp';
import { registerLockScreenCall } from './registerLockScreenCall';
import { createNativeServices } from './services/nativeServices';
import { createNativePushGateway } from './services/push/nativePushGateway';

registerApp({ ...createNativeServices(), pushGateway: createNativePushGateway() });
registerLockScreenCall();
