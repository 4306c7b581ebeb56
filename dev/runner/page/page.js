const POLL_INTERVAL_MS = 500;
const COPIED_LABEL_MS = 1_200;
const DOOR_STATES = {
  open: ['Open', 'success'],
  locked: ['Locked', ''],
  offline: ['Offline', 'warning'],
};

// The app and the panel open side by side, each at the size of its device.
const WINDOW_FEATURES_BY_PATH = {
  '/invite': 'popup,left=0,width=390,height=844',
  '/panel/': 'popup,left=410,width=1024,height=768',
};

const renderedValues = new Map();

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.filter(Boolean));
  return element;
}

function createRow(title, detail, ...actions) {
  const text = [createElement('strong', {}, title), createElement('p', {}, detail)];
  return createElement('li', { className: 'row' }, createElement('div', {}, ...text), ...actions);
}

function createLink(label, href) {
  if (!href) return null;
  const link = createElement('a', { className: 'button', href, target: '_blank' }, label);
  const windowFeatures = WINDOW_FEATURES_BY_PATH[link.pathname];
  if (windowFeatures) {
    link.addEventListener('click', (event) => {
      if (window.open(href, '_blank', windowFeatures)) event.preventDefault();
    });
  }
  return link;
}

function createCopyButton(label, value, className) {
  const button = createElement('button', { className, title: `Copy ${value}` }, label);
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(value);
    button.textContent = 'Copied';
    setTimeout(() => (button.textContent = label), COPIED_LABEL_MS);
  });
  return button;
}

function formatTime(time) {
  return new Date(time).toLocaleTimeString();
}

function createMailRow({ id, to, subject, signInCode, receivedAt }) {
  return createRow(
    subject,
    `${to} · ${formatTime(receivedAt)}`,
    signInCode && createCopyButton(signInCode, signInCode, 'button code'),
    createLink('Read', `/mails/${id}`),
  );
}

function createLoginRow({ email, description, signInUrl }) {
  const copyButton = createCopyButton('Copy', email, 'button');
  return createRow(email, description, copyButton, createLink('Sign in', signInUrl));
}

function createDoorRow({ name, state, pulseCount, lastPulseTime, panelUrl }) {
  const [label, tone] = DOOR_STATES[state];
  return createRow(
    name,
    pulseCount ? `Opened ${pulseCount}× · last at ${formatTime(lastPulseTime)}` : 'Not opened yet',
    createElement('span', { className: `pill ${tone}` }, label),
    createLink('Panel', panelUrl),
  );
}

function createPropertyElements({ name, timezone, doors }) {
  return [
    createElement('h2', {}, name, createElement('span', {}, timezone)),
    createElement('ul', { className: 'card' }, ...doors.map(createDoorRow)),
  ];
}

/** Skips an unchanged value, so that polling keeps focus and text selection. */
function renderRegion(id, value, createChildren) {
  const serializedValue = JSON.stringify(value);
  if (renderedValues.get(id) === serializedValue) return;
  renderedValues.set(id, serializedValue);
  document.getElementById(id).replaceChildren(...createChildren(value));
}

function renderState(state) {
  renderRegion('steps', state.steps, (steps) => steps.map((step) => createElement('li', {}, step)));
  renderRegion('links', state.links, (links) =>
    links.map((link) => createLink(link.label, link.url)),
  );
  renderRegion('password', state.password, (password) => [`Password for all: ${password}`]);
  renderRegion('logins', state.logins, (logins) => logins.map(createLoginRow));
  renderRegion('properties', state.properties, (all) => all.flatMap(createPropertyElements));
  renderRegion('mails', state.mails, (mails) =>
    mails.length
      ? mails.map(createMailRow)
      : [createRow('No mail yet', 'Ask for a sign-in code in the app and it appears here.')],
  );
}

function renderConnection(isConnected) {
  renderRegion('connection', isConnected, () => [isConnected ? 'Running' : 'Stopped']);
  document.getElementById('connection').className = `pill ${isConnected ? 'success' : 'warning'}`;
}

async function pollState() {
  const state = await fetch('/state').then(
    (response) => response.json(),
    () => null,
  );
  renderConnection(state !== null);
  if (state) renderState(state);
  setTimeout(pollState, POLL_INTERVAL_MS);
}

pollState();
