// Expo transpiles only this file; tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';

import { createAppConfig } from '../../frontend/plugins/createAppConfig';

export default createAppConfig({
  // `npm run dev` sets this to the developer machine's LAN address. Metro serves it to the phone.
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000',
  applicationId: 'app.lintel.mobile.dev',
  apnsEnvironment: 'sandbox',
});
