import '../../frontend/intlPolyfills';

import { registerApp } from '../../frontend/registerApp';
import { createNativeServices } from '../../frontend/services/nativeServices';
import { createFakePushGateway } from '../fakes/fakePushGateway';

registerApp({ ...createNativeServices(), pushGateway: createFakePushGateway() });
