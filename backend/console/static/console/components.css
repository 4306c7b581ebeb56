.tone-accent,
.tile,
.button,
.pill {
  --tone: var(--accentText);
}
.tone-success {
  --tone: var(--success);
}
.tone-warning {
  --tone: var(--warning);
}
.tone-danger,
.button.danger {
  --tone: var(--danger);
}
.tone-neutral {
  --tone: var(--textSecondary);
}
.tile,
.button,
.pill,
.banner {
  background: color-mix(in srgb, var(--tone) var(--tint), transparent);
  color: var(--tone);
}
.icon {
  flex: none;
  width: 20px;
  font: 400 20px/1 'Material Symbols Outlined';
  font-feature-settings: 'liga';
  white-space: nowrap;
  overflow-wrap: normal;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
}
.tile:not(.icon) {
  font-weight: 700;
}
.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 18px;
  border-radius: var(--buttonRadius);
  font-weight: 600;
  transition: scale 90ms;
}
.button:hover {
  background: color-mix(in srgb, var(--tone) 20%, transparent);
}
.button:active {
  scale: 0.985;
}
.button.solid {
  background: var(--accent);
  color: var(--onAccent);
}
.button.solid:hover {
  filter: brightness(1.1);
}
.button.plain:not(:hover) {
  background: none;
}
.button.large {
  min-height: 52px;
  border-radius: var(--buttonLargeRadius);
  font-size: 15px;
}
.icon-button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
}
.link {
  color: var(--accentText);
  font-weight: 600;
  overflow-wrap: normal;
}
.link:hover,
a.row-text:hover strong {
  text-decoration: underline;
}
.pill {
  display: inline-block;
  flex: none;
  padding: 2px 10px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
.banner {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: var(--inputRadius);
  font-weight: 500;
}
.card {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: var(--cardRadius);
  background: var(--surface);
}
.card.flush {
  padding: 0;
  overflow: hidden;
}
.card.hero {
  border-color: transparent;
  background:
    linear-gradient(var(--surface), var(--surface)) padding-box,
    var(--gradient) border-box;
}
.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
  padding: 16px 20px;
  border-bottom: 1px solid var(--border);
}
.rows > li,
.facts > div {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 20px;
}
.rows > li + li,
.facts > div + div {
  border-top: 1px solid var(--border);
}
.row-text {
  display: grid;
  flex: 1;
  min-width: 0;
}
.row-text code {
  color: var(--textSecondary);
}
.row-end {
  display: grid;
  flex: none;
  justify-items: end;
  gap: 2px;
}
.facts > div {
  align-items: start;
}
.facts dt {
  flex: 0 0 88px;
  color: var(--textSecondary);
  font-weight: 500;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 64px 24px;
  text-align: center;
}
.empty .tile {
  width: 56px;
  height: 56px;
  margin-bottom: 10px;
  border-radius: var(--buttonLargeRadius);
  font-size: 28px;
}
.empty p {
  text-wrap: balance;
  max-width: 380px;
  color: var(--textSecondary);
}
.empty .button {
  margin-top: 12px;
}
.snapshot,
.snapshot img {
  flex: none;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  object-fit: cover;
  cursor: zoom-in;
}
figure[popover] {
  max-width: min(720px, 92vw);
  margin: auto;
  border-radius: var(--cardRadius);
  background: var(--surface);
  color: var(--textPrimary);
}
figure[popover]::backdrop {
  background: rgb(0 0 0 / 70%);
}
figure[popover] img {
  max-height: 80vh;
  margin: auto;
}
figcaption {
  padding: 12px 20px;
}
