.split,
.split-main {
  display: flex;
  flex-direction: column;
  gap: 1rem;
}

.split-main {
  flex: 1;
  min-height: 0;
}

form.split-main {
  justify-content: center;
}

form .section-label {
  margin-block: 1rem -0.5rem;
}

.field {
  width: 100%;
  padding: 0.875rem 1.25rem;
  border: 1px solid var(--border);
  border-radius: var(--radius-input);
  background: var(--surface);
  font-size: 1.375rem;
  caret-color: var(--accentText);
}

.field:focus-visible {
  outline-width: 0.1rem;
  outline-offset: -1px;
}

.field::placeholder {
  color: var(--textSecondary);
}

.field[aria-invalid='true'] {
  outline: 0.1rem solid var(--danger);
}

.code-field {
  font-size: 2.25rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.25em;
  text-align: center;
}

.message-field {
  flex: 1;
  min-height: 6rem;
  resize: none;
}

.field-error {
  min-height: 1.3em;
  color: var(--danger);
}

.field-footer {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 1rem;
  margin-block: -0.5rem -0.25rem;
  font-variant-numeric: tabular-nums;
}

.search {
  position: relative;
  display: flex;
  align-items: center;
}

.search .field {
  padding-inline: 3.25rem;
}

.search > svg,
.search > button {
  position: absolute;
  color: var(--textSecondary);
  font-size: 1.5rem;
}

.search > svg {
  left: 1.125rem;
}

.search > button {
  inset: 0 0 0 auto;
  display: grid;
  place-items: center;
  width: 3.5rem;
}

.unit-list {
  flex: 1;
  min-height: 0;
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--surface);
  list-style: none;
  overflow-y: auto;
}

/* Touch browsers hide the default scrollbar, which leaves no sign of further units. */
.unit-list::-webkit-scrollbar {
  width: 0.625rem;
}

.unit-list::-webkit-scrollbar-track {
  margin-block: 0.75rem;
}

.unit-list::-webkit-scrollbar-thumb {
  border: 0.1875rem solid var(--surface);
  border-radius: 1rem;
  background: var(--textSecondary);
}

.unit-list-message {
  display: grid;
  place-content: center;
  gap: 0.75rem;
  padding: 1.5rem;
  text-align: center;
}

.unit-row {
  display: flex;
  align-items: center;
  gap: 1rem;
  width: 100%;
  min-height: 4.375rem;
  padding: 0.625rem 1rem 0.625rem 1.25rem;
  border-bottom: 1px solid var(--border);
  outline-offset: -0.25rem;
  text-align: start;
}

.skeleton {
  width: 45%;
  height: 1.25rem;
  border-radius: 0.5rem;
  background: var(--surfaceRaised);
}

.keyboard {
  --key-gap: 0.3125rem;
  --key-width: calc((100% - 9 * var(--key-gap)) / 10);
  display: grid;
  gap: var(--key-gap);
}

.key-row {
  display: flex;
  justify-content: center;
  gap: var(--key-gap);
}

.key {
  display: grid;
  place-items: center;
  width: var(--key-width);
  height: 3.125rem;
  border-radius: 0.625rem;
  background: var(--surfaceRaised);
  font-size: 1.25rem;
  font-weight: 500;
}

.key:active:enabled {
  background: var(--accent);
  filter: none;
}

.key-wide {
  width: calc(2 * var(--key-width) + var(--key-gap));
  font-size: 1.625rem;
}

.key-space {
  width: calc(6 * var(--key-width) + 5 * var(--key-gap));
  color: var(--textSecondary);
  font-size: 1rem;
}

@media (orientation: landscape) {
  .split {
    display: grid;
    grid-template: minmax(0, 1fr) / 1fr 32rem;
    gap: 2rem;
  }

  .keyboard {
    align-self: end;
  }

  .keyboard-code {
    align-self: center;
  }

  .key {
    height: 4rem;
  }
}
