import { URLS } from '../../../e2e/stack/addresses';
import { CONSOLE_SESSION_PATH } from '../paths';
import type { Screen, Step } from '../screen';

function defineConsoleScreen(name: string, route: string, steps: Step[] = []): Screen {
  return {
    surface: 'console',
    name,
    steps: [...steps, (page) => page.waitForLoadState()],
    async open({ createContext }) {
      const context = await createContext({
        baseURL: URLS.api,
        storageState: CONSOLE_SESSION_PATH,
      });
      const page = await context.newPage();
      await page.goto(`/console/${route}`);
      return page;
    },
  };
}

const clearCookies: Step = (page) => page.context().clearCookies();

function previewRoster(...rows: string[]): Step[] {
  const buffer = Buffer.from(['Unit,E-mail,Name,Role', ...rows].join('\r\n'));
  const file = { name: 'roster.csv', mimeType: 'text/csv', buffer };
  return [(page) => page.locator('[name=file]').setInputFiles(file), 'Preview import'];
}

const LIST_NAMES = [
  'entries',
  'properties',
  'units',
  'members',
  'entrances',
  'panels',
  'gateways',
  'passes',
  'managers',
  'changes',
  'deletions',
  'roster',
  'password',
];

export const CONSOLE_SCREENS = [
  defineConsoleScreen('overview', ''),
  ...LIST_NAMES.map((name) => defineConsoleScreen(name, `${name}/`)),
  defineConsoleScreen('unit', 'units/?q=4B', ['4B']),
  defineConsoleScreen('move-out', 'units/?q=4B', ['4B', 'Move out']),
  defineConsoleScreen('entrance-form', 'entrances/add/'),
  defineConsoleScreen(
    'roster-preview',
    'roster/',
    previewRoster('8A,ana@example.com,Ana Ruiz,holder'),
  ),
  defineConsoleScreen('roster-errors', 'roster/', previewRoster('8A,ana,Ana Ruiz,owner')),
  defineConsoleScreen('not-found', 'unknown/'),
  defineConsoleScreen('sign-in', '', [clearCookies, (page) => page.reload()]),
  defineConsoleScreen('form-expired', 'entrances/add/', [
    clearCookies,
    (page) => page.locator('[name=name]').fill('Lobby'),
    'Save',
  ]),
];
