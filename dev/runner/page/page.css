* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1160px;
  margin: auto;
  padding: 32px 20px;
  background: var(--background);
  color: var(--textPrimary);
  font:
    16px/22px 'Inter Variable',
    system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 24px;
}
h1 {
  flex: 1;
  font-size: 26px;
  line-height: 36px;
  font-weight: 800;
  letter-spacing: -0.02em;
}
h1 span {
  color: var(--textSecondary);
  font-weight: 400;
}
h2 {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 4px 12px;
  margin: 28px 4px 10px;
  color: var(--textSecondary);
  font-size: 12px;
  line-height: 16px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
h2 span {
  font-weight: 500;
  letter-spacing: 0;
  text-transform: none;
}
h2.title {
  margin: 0 0 12px;
  color: var(--textPrimary);
  font-size: 22px;
  line-height: 28px;
  letter-spacing: -0.01em;
  text-transform: none;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(440px, 100%), 1fr));
  gap: 0 24px;
}
.hero {
  grid-column: 1 / -1;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 24px;
  padding: 28px;
  border: 1.5px solid transparent;
  border-radius: 28px;
  background:
    linear-gradient(var(--surface), var(--surface)) padding-box,
    var(--gradient) border-box;
}
ol {
  display: grid;
  gap: 6px;
  padding-left: 22px;
  color: var(--textSecondary);
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.card {
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
#mails {
  max-height: 290px;
  overflow-y: auto;
}
.row {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 68px;
  padding: 12px 16px;
}
.row + .row {
  border-top: 1px solid var(--border);
}
.row > div {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
.row strong {
  font-weight: 600;
}
.row p {
  color: var(--textSecondary);
  font-size: 14px;
  line-height: 20px;
}
.button,
.pill {
  --tone: var(--accentText);
  flex: none;
  background: color-mix(in srgb, var(--tone) 12%, transparent);
  color: var(--tone);
}
.button {
  display: inline-flex;
  align-items: center;
  height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  font: inherit;
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(1.15);
}
.button:active {
  transform: scale(0.985);
}
nav .button:first-child {
  background: var(--accent);
  color: var(--onAccent);
}
.button.code {
  font-size: 20px;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.08em;
}
.pill {
  --tone: var(--textSecondary);
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 12px;
  line-height: 18px;
  font-weight: 700;
}
.success {
  --tone: var(--success);
}
.warning {
  --tone: var(--warning);
}
