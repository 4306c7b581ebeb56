.home {
  display: grid;
  grid-template-rows: 1fr auto 1fr;
  gap: 2.25rem;
}

.home-heading {
  display: grid;
  align-self: end;
  gap: 0.375rem;
}

.home h1 {
  font-size: 3.125rem;
  line-height: 1.12;
}

.welcome {
  display: block;
}

.welcome:lang(es) {
  font-size: 0.6em;
}

.home-options {
  display: grid;
  gap: 1rem;
}

.hero {
  gap: 1.375rem;
  padding-block: 2rem;
}

.hero-icon {
  width: 5.25rem;
  height: 5.25rem;
  border-radius: var(--radius-hero);
  background: var(--accent);
  color: var(--onAccent);
  font-size: 2.5rem;
}

.hero-title {
  font-size: 1.875rem;
  line-height: 1.2;
  letter-spacing: -0.025em;
}

.hero-hint {
  color: var(--textSecondary);
  font-size: 1.125rem;
  font-weight: 400;
}

.chevron {
  color: var(--textSecondary);
  font-size: 1.5rem;
}

.tiles {
  display: flex;
  gap: 1rem;
}

.tile {
  flex: 1;
  flex-direction: column;
  align-items: start;
  padding: 1.75rem 1rem 1.75rem 1.75rem;
  font-size: 1.5rem;
}

.tile:only-child {
  flex-direction: row;
  align-items: center;
}

.shortcut {
  gap: 0.875rem;
  border-radius: var(--radius-card);
  font-size: 1.25rem;
  font-weight: 600;
}

.shortcut-icon {
  color: var(--accentText);
  font-size: 1.625rem;
}

.footnote {
  align-self: end;
  color: var(--textSecondary);
  font-size: 0.875rem;
}

@media (orientation: portrait) {
  .home {
    grid-template-rows: 1fr auto 0.5fr;
  }

  .footnote {
    text-align: center;
  }
}

@media (orientation: landscape) {
  .home {
    grid-template: 1fr auto / 1fr 32rem;
    align-items: center;
    gap: 1rem 2.5rem;
  }

  .home-heading {
    align-self: center;
  }

  .footnote {
    grid-column: 1 / -1;
  }
}
