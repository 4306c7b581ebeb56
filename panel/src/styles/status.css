.status {
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
}

.status-body {
  display: flex;
  flex: 1 0 auto;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.875rem;
  width: min(100%, 46rem);
  margin-inline: auto;
  text-align: center;
}

.status h1 {
  font-size: 2.625rem;
}

.status-icon {
  display: grid;
  place-items: center;
  width: 8rem;
  height: 8rem;
  margin-bottom: 1rem;
  border-radius: 50%;
  font-size: 3.75rem;
  animation: enter 220ms ease-out;
}

.status-icon.tone-success {
  margin-bottom: 2.5rem;
  background: var(--success);
  box-shadow:
    0 0 0 1.25rem color-mix(in srgb, var(--success) var(--tint), transparent),
    0 0 7rem 2rem color-mix(in srgb, var(--success) 22%, transparent);
  color: var(--background);
  font-size: 4.75rem;
}

.status-body:has(.reply) .status-icon {
  width: 5rem;
  height: 5rem;
  margin-bottom: 0;
  box-shadow: none;
  font-size: 2.75rem;
}

.status-icon .spinner {
  font-size: 2.75rem;
}

.actions {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
}

.notice {
  display: flex;
  align-items: center;
  gap: 1.25rem;
  width: 100%;
  margin-top: 0.5rem;
  padding: 1.25rem 1.75rem;
  border-radius: var(--radius-hero);
  text-align: start;
  animation: enter 220ms ease-out;
}

.notice > svg {
  font-size: 2.5rem;
}

.notice-title {
  font-size: 1.375rem;
  font-weight: 700;
}

.notice-message {
  color: var(--textPrimary);
  font-size: 1.125rem;
}

.notice.tone-success > svg {
  font-size: 4rem;
}

.notice.tone-success .notice-title {
  font-size: 2rem;
  letter-spacing: -0.025em;
}

.reply {
  display: grid;
  gap: 0.625rem;
  width: 100%;
  margin-top: 0.5rem;
  padding: 1.75rem 2rem 2rem;
  animation: enter 220ms ease-out;
}

.reply-text {
  font-size: 3.125rem;
  font-weight: 800;
  line-height: 1.12;
  letter-spacing: -0.025em;
  text-wrap: balance;
}

.reply-text.long {
  font-size: 2rem;
  font-weight: 700;
  line-height: 1.2;
}

.call-summary {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 3rem;
}

.call-portrait {
  --ring: var(--accentText);
  position: relative;
  display: grid;
  flex: none;
  grid-template: 100% / 100%;
  place-items: center;
  width: 16rem;
  height: 16rem;
  padding: 0.375rem;
  border: 0.1875rem solid var(--ring);
  border-radius: 50%;
  background: color-mix(in srgb, var(--ring) var(--tint), var(--background));
  color: var(--ring);
  font-size: 6rem;
}

.call-calling .call-portrait::before,
.call-calling .call-portrait::after {
  position: absolute;
  inset: 0;
  border: 0.125rem solid var(--ring);
  border-radius: 50%;
  opacity: 0;
  content: '';
  animation: ripple 3s ease-out infinite;
}

.call-calling .call-portrait::after {
  animation-delay: 0.6s;
}

.call-stage {
  margin-top: 0.375rem;
  font-size: 1.5rem;
}

.call-talking .call-portrait {
  --ring: var(--success);
}

.call-talking .call-stage {
  color: var(--success);
}

/* A reply or a notice takes the portrait's space. */
.call-summary:not(:only-child) {
  flex-direction: row;
  gap: 1.5rem;
  text-align: start;
}

.call-summary:not(:only-child) .call-portrait {
  width: 6.5rem;
  height: 6.5rem;
  padding: 0.1875rem;
  font-size: 2.5rem;
}

@media (orientation: landscape) {
  .actions {
    flex-direction: row-reverse;
    justify-content: center;
  }

  .actions .button {
    flex: 0 1 18rem;
  }

  .call-summary {
    flex-direction: row;
    gap: 4rem;
    text-align: start;
  }

  /* A fixed width keeps the portrait still when the stage text changes. */
  .call-summary:only-child > :last-child {
    width: 22rem;
  }

  .call .status-body:has(.reply + .notice) .call-summary {
    display: none;
  }
}

@keyframes enter {
  from {
    scale: 0.92;
  }
}

@keyframes ripple {
  from {
    opacity: 0.7;
  }

  to {
    scale: 1.35;
  }
}
