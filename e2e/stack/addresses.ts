import {
  DATABASE_URL,
  getDatabaseName,
  REDIS_URL,
  replaceDatabase,
} from '../../dev/stack/dataServers';
import { getLoopbackUrl, readPortSetting } from '../../dev/stack/network';

export const PORT_VARIABLE = 'E2E_PORT';
export const BASE_PORT = readPortSetting(PORT_VARIABLE, 9400);

export const PORTS = {
  api: BASE_PORT,
  inspector: BASE_PORT + 1,
  preview: BASE_PORT + 2,
  panel: BASE_PORT + 3,
};

export const URLS = {
  api: getLoopbackUrl(PORTS.api),
  inspector: getLoopbackUrl(PORTS.inspector),
  preview: getLoopbackUrl(PORTS.preview),
  panel: getLoopbackUrl(PORTS.panel),
};

export const E2E_DATABASE_URL = replaceDatabase(
  DATABASE_URL,
  `${getDatabaseName(DATABASE_URL)}_e2e`,
);
// Not the index of `npm run dev`, whose worker would take this stack's tasks.
export const E2E_REDIS_URL = process.env.E2E_REDIS_URL ?? replaceDatabase(REDIS_URL, '15');
