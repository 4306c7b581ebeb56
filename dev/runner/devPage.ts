import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';

import { tokens } from '@lintel/design';
import sirv from 'sirv';

import { sendJson, startHttpServer } from '../stack/httpServer';
import type { MailSink, ReceivedMail } from '../stack/mailSink';
import { resolveFromRoot } from '../stack/paths';
import type { Service } from '../stack/serviceGroup';
import type { Overview } from './overview';

const SHOWN_MAIL_COUNT = 20;
const LOOPBACK_HOST_PATTERN = /^(localhost|127\.0\.0\.1):\d+$/;

const servePage = sirv(path.join(__dirname, 'page'), { dev: true });
const MOUNTS = {
  '/design': sirv(resolveFromRoot('design')),
  '/fonts': sirv(resolveFromRoot('node_modules/@fontsource-variable/inter')),
};

function createTokenStylesheet(): string {
  const toDeclarations = (palette: Record<string, string>): string =>
    Object.entries(palette)
      .map(([name, color]) => `--${name}: ${color};`)
      .join('');
  return `
    :root { color-scheme: dark light; ${toDeclarations(tokens.colors.dark)} }
    :root { --gradient: linear-gradient(135deg, ${tokens.gradient.join()}); }
    @media (prefers-color-scheme: light) { :root { ${toDeclarations(tokens.colors.light)} } }`;
}

function sendMail(response: ServerResponse, { html, text }: ReceivedMail): void {
  response.writeHead(200, {
    'content-type': `text/${html ? 'html' : 'plain'}; charset=utf-8`,
    'content-security-policy': "script-src 'none'",
  });
  response.end(html ?? text);
}

export function startDevPage(
  port: number,
  mailSink: MailSink,
  getOverview: () => Overview,
): Promise<Service> {
  function handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const url = request.url ?? '/';
    const mail = mailSink.mails.find(({ id }) => url === `/mails/${id}`);
    const mount = Object.entries(MOUNTS).find(([prefix]) => url.startsWith(`${prefix}/`));

    // The Host check keeps a web page from reading sign-in codes through DNS rebinding.
    if (!LOOPBACK_HOST_PATTERN.test(request.headers.host ?? '')) {
      response.writeHead(403).end();
    } else if (url === '/state') {
      const mails = mailSink.mails.slice(0, SHOWN_MAIL_COUNT).map(({ html, ...rest }) => rest);
      sendJson(response, { ...getOverview(), mails });
    } else if (url === '/tokens.css') {
      response.writeHead(200, { 'content-type': 'text/css' }).end(createTokenStylesheet());
    } else if (mail) {
      sendMail(response, mail);
    } else if (mount) {
      const [prefix, serveMount] = mount;
      request.url = url.slice(prefix.length);
      serveMount(request, response);
    } else {
      servePage(request, response);
    }
  }

  return startHttpServer(port, handleRequest);
}
