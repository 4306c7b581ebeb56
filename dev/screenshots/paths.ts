import path from 'node:path';

import { BASE_PORT } from '../../e2e/stack/addresses';
import { getStateDirectory, resolveFromRoot } from '../stack/paths';

export const OUTPUT_DIRECTORY = resolveFromRoot('screenshots');
export const STATE_DIRECTORY = getStateDirectory(`e2e-${BASE_PORT}`);
export const MANIFEST_PATH = path.join(STATE_DIRECTORY, 'seed.json');
export const MAIL_DIRECTORY = path.join(STATE_DIRECTORY, 'mails');
export const CONSOLE_SESSION_PATH = path.join(STATE_DIRECTORY, 'console-session.json');
