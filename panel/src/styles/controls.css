button {
  cursor: pointer;
  transition:
    scale 90ms,
    filter 90ms;
}

button:active:enabled {
  scale: 0.985;
  filter: brightness(1.3);
}

button:disabled:not([aria-busy='true']) {
  opacity: 0.45;
}

.button {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 0.75rem;
  min-height: 4rem;
  padding: 0.5rem 1.5rem;
  border-radius: var(--radius-buttonLarge);
  font-size: 1.25rem;
  font-weight: 600;
}

.button-solid {
  background: var(--accent);
  color: var(--onAccent);
}

.button-tinted {
  background: color-mix(in srgb, var(--accentText) var(--tint), var(--background));
  color: var(--accentText);
}

.button-decline {
  background: var(--decline);
  color: var(--onAccent);
}

.button-decline svg {
  rotate: 135deg;
}

.button[aria-busy='true'] > :not(.spinner) {
  opacity: 0;
}

.spinner {
  position: absolute;
  width: 1.2em;
  height: 1.2em;
  border: 0.12em solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

.chip {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.25rem;
  min-width: max(44px, 3.125rem);
  height: max(44px, 2.75rem);
  border: 1px solid var(--border);
  border-radius: var(--radius-input);
  background: var(--surface);
  font-size: 0.9375rem;
  font-weight: 600;
}

.chip[aria-pressed='true'] {
  border-color: transparent;
  background: var(--accent);
  color: var(--onAccent);
}

.back {
  padding-inline: 0.75rem 1.125rem;
  font-size: 1.0625rem;
}

.card {
  display: flex;
  align-items: center;
  gap: 1.25rem;
  padding: 1.25rem 1.75rem;
  border: 1px solid var(--border);
  border-radius: var(--radius-hero);
  background: var(--surface);
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.01em;
  text-align: start;
}

.gradient-outline {
  border: 0.1rem solid transparent;
  border-radius: var(--radius-hero);
  background:
    radial-gradient(
        60% 90% at 100% 0,
        color-mix(in srgb, var(--accent) 20%, transparent),
        transparent
      )
      padding-box,
    linear-gradient(var(--surface), var(--surface)) padding-box,
    var(--gradient) border-box;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 4rem;
  height: 4rem;
  border-radius: var(--radius-card);
  font-size: 2rem;
}

.row-text {
  display: grid;
  flex: 1;
}

.row-title {
  font-size: 1.25rem;
  font-weight: 600;
}

.row-detail {
  color: var(--textSecondary);
}

.pill {
  flex: none;
  padding: 0.625rem 1.375rem;
  border-radius: var(--radius-button);
  font-size: 1.0625rem;
  font-weight: 600;
}

.preview {
  display: block;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  object-fit: cover;
  scale: -1 1;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
