/* Unfold's rules are in cascade layers, so these unlayered rules take precedence. */
:root {
  color-scheme: light;
  --color-primary-500: var(--accentText);
  --color-primary-600: var(--accent);
  --color-base-50: var(--background);
  --color-base-100: var(--surfaceRaised);
  --color-base-200: var(--border);
  --color-base-300: var(--textSecondary);
  --color-base-400: var(--textSecondary);
  --color-base-500: var(--textSecondary);
  --color-base-700: var(--border);
  --color-base-800: var(--border);
  --color-base-900: var(--surface);
}
:root.dark {
  color-scheme: dark;
}
body {
  background: var(--background);
  color: var(--textPrimary);
  font-size: 14px;
  line-height: 20px;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 28px;
  font-weight: 700;
  letter-spacing: -0.025em;
  line-height: 34px;
}
h2 {
  font-size: 16px;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
small,
.hint {
  color: var(--textSecondary);
  font-size: 13px;
  font-weight: 400;
}
button {
  cursor: pointer;
}
code {
  font-size: 12px;
  user-select: all;
}
:focus-visible {
  outline: 2px solid var(--accentText);
  outline-offset: 2px;
}
.skip-link:not(:focus) {
  opacity: 0;
  pointer-events: none;
}
.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 30;
}
.shell {
  padding-left: 256px;
}
.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  max-width: 1240px;
  margin: 0 auto;
  padding: 32px 40px 48px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px 24px;
  margin-bottom: 8px;
}
.page-header p {
  margin-top: 4px;
  color: var(--textSecondary);
}
.heading,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.heading {
  column-gap: 12px;
}
.actions:not(:has(*)) {
  display: none;
}
.back-link {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  margin-bottom: 8px;
  color: var(--textSecondary);
  font-weight: 500;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 4fr) minmax(0, 3fr);
  align-items: start;
  gap: 16px;
}
.columns.even {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 8px;
  font-size: 20px;
  font-weight: 700;
  letter-spacing: -0.02em;
}
.sidebar {
  position: fixed;
  inset: 0 auto 0 0;
  z-index: 20;
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 256px;
  padding: 20px 12px 12px;
  border-right: 1px solid var(--border);
  background: var(--background);
}
.sidebar nav {
  flex: 1;
  overflow-y: auto;
  padding: 4px;
  margin: -4px;
}
.sidebar h2 {
  padding: 18px 12px 6px;
  color: var(--textSecondary);
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.sidebar nav a,
.menu div :is(a, button) {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 36px;
  padding: 0 12px;
  border-radius: 10px;
  font-weight: 500;
  text-align: left;
}
.sidebar nav .icon {
  color: var(--textSecondary);
}
.sidebar nav a:hover,
.menu div :is(a, button):hover {
  background: var(--surfaceRaised);
}
.sidebar nav a[aria-current],
.menu div button[aria-pressed='true'] {
  background: color-mix(in srgb, var(--accentText) var(--tint), transparent);
  color: var(--accentText);
  font-weight: 600;
}
.sidebar nav a[aria-current] .icon {
  color: inherit;
}
.menu {
  position: relative;
}
.menu summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: var(--buttonRadius);
  background: var(--surface);
  font-weight: 600;
  cursor: pointer;
}
.menu summary span:first-child,
.top-bar strong {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.menu > div {
  position: absolute;
  inset: calc(100% + 4px) 0 auto;
  z-index: 1;
  max-height: 60vh;
  overflow-y: auto;
  padding: 4px;
  border: 1px solid var(--border);
  border-radius: var(--buttonRadius);
  background: var(--surface);
  box-shadow: 0 12px 32px rgb(0 0 0 / 20%);
}
.menu hr {
  margin: 4px 0;
  border-color: var(--border);
}
.menu.account summary {
  border: 0;
  background: none;
  color: var(--textSecondary);
  font-weight: 500;
}
.menu.account > div {
  inset: auto 0 calc(100% + 4px);
}
.top-bar {
  display: none;
}
.scrim {
  position: fixed;
  inset: 0;
  z-index: 15;
  background: rgb(0 0 0 / 50%);
}
@media (width < 1180px) {
  .columns,
  .columns.even {
    grid-template-columns: minmax(0, 1fr);
  }
}
@media (width < 900px) {
  .shell {
    padding-left: 0;
  }
  .page {
    padding: 20px 16px 40px;
  }
  .sidebar:not(.open) {
    display: none;
  }
  .sidebar nav a,
  .menu div :is(a, button) {
    min-height: 44px;
  }
  .top-bar {
    position: sticky;
    top: 0;
    z-index: 10;
    display: flex;
    align-items: center;
    gap: 4px;
    padding: 4px 16px 4px 4px;
    border-bottom: 1px solid var(--border);
    background: var(--background);
  }
  .top-bar strong {
    flex: 1;
  }
}
