/* Sizes are in rem, and 1rem follows the display, so every tablet shows the same layout. */
html {
  font-size: max(12px, min(100vw / 37.5, 100vh / 53));
  background: var(--background);
  color: var(--textPrimary);
  font-family: 'Inter Variable', sans-serif;
  line-height: 1.3;
  overscroll-behavior: none;
  touch-action: manipulation;
  -webkit-tap-highlight-color: transparent;
  user-select: none;
}

@media (orientation: landscape) {
  html {
    font-size: max(12px, min(100vw / 64, 100vh / 40));
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  background: radial-gradient(
      70% 26rem at 50% 0,
      color-mix(in srgb, var(--accent) 24%, transparent),
      transparent
    )
    no-repeat;
  overflow-wrap: anywhere;
}

button,
input,
textarea,
fieldset {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

svg {
  flex: none;
}

:focus-visible {
  outline: 0.1875rem solid var(--accentText);
  outline-offset: 0.125rem;
}

h1 {
  font-size: 2.125rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.025em;
  text-wrap: balance;
}

h1:focus-visible {
  outline: none;
}

.layout {
  display: flex;
  flex-direction: column;
  max-width: 76rem;
  height: 100dvh;
  margin-inline: auto;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 2rem 2.25rem 1.25rem;
}

main {
  flex: 1;
  min-height: 0;
  padding: 0.25rem 2.25rem 2rem;
  overflow: hidden auto;
}

.logo {
  width: 2.5rem;
  height: 2.5rem;
}

.languages {
  display: flex;
  gap: 0.625rem;
}

.hint {
  color: var(--textSecondary);
  font-size: 1.25rem;
  text-wrap: pretty;
}

.section-label {
  color: var(--textSecondary);
  font-size: 0.875rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.tone-accent {
  --tone: var(--accentText);
}

.tone-success {
  --tone: var(--success);
}

.tone-warning {
  --tone: var(--warning);
}

[class*='tone-'] {
  background: color-mix(in srgb, var(--tone) var(--tint), var(--surface));
  color: var(--tone);
}

/* The delay hides reconnections that finish before anybody would notice them. */
.offline-banner {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  height: 1.75rem;
  font-size: 0.9375rem;
  font-weight: 600;
  animation: appear 0s 2s backwards;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

@keyframes appear {
  from {
    visibility: hidden;
  }
}

@media (prefers-reduced-motion: reduce) {
  :not(.offline-banner, .spinner),
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
