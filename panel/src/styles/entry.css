.centered {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: safe center;
  gap: 2.25rem;
  padding-bottom: 3.5rem;
}

.centered-text {
  display: grid;
  gap: 0.625rem;
  max-width: 28rem;
  text-align: center;
}

.pin-dots {
  display: flex;
  justify-content: center;
  gap: 1.125rem;
  margin-top: 1.75rem;
}

.pin-dot {
  width: 1.5rem;
  height: 1.5rem;
  border: 0.125rem solid var(--textSecondary);
  border-radius: 50%;
}

.pin-dot.filled {
  border-color: transparent;
  background: var(--accentText);
}

.keypad {
  display: grid;
  flex: none;
  grid-template-columns: repeat(3, 8rem);
  gap: 0.875rem;
}

.keypad .key {
  width: auto;
  height: 5.75rem;
  border-radius: var(--radius-hero);
  font-size: 2.25rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.keypad .key-plain {
  background: none;
  color: var(--textSecondary);
  font-size: 1.125rem;
}

.key-plain svg {
  font-size: 2.25rem;
}

.viewfinder {
  position: relative;
  flex: none;
  width: 27rem;
  height: 27rem;
  overflow: hidden;
}

.viewfinder .preview {
  border-radius: 0;
}

.viewfinder-corners {
  position: absolute;
  inset: 14%;
  border: 0.3125rem solid var(--textPrimary);
  border-radius: var(--radius-hero);
  mask: conic-gradient(at 3.5rem 3.5rem, transparent 75%, black 0) 0 0 / calc(100% - 3.5rem)
    calc(100% - 3.5rem);
}

.presets {
  display: grid;
  flex: none;
  gap: 1rem;
  width: min(100%, 31rem);
}

@media (orientation: landscape) {
  .centered {
    flex-direction: row;
    justify-content: space-evenly;
  }

  .centered-text {
    max-width: 24rem;
  }
}
