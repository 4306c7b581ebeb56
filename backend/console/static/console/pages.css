.account-page {
  display: grid;
  grid-template-columns: minmax(0, 420px);
  place-content: center;
  gap: 16px;
  min-height: 100vh;
  padding: 24px 16px;
  background: radial-gradient(
    60% 45% at 50% 0,
    color-mix(in srgb, var(--accent) 18%, transparent),
    transparent
  );
}
.account-page .brand {
  justify-self: center;
  margin-bottom: 8px;
  font-size: 28px;
}
.account-page .card,
.card.dialog {
  padding: 32px;
  border-radius: var(--heroRadius);
}
.account-page h1,
.dialog h1 {
  font-size: 22px;
  line-height: 28px;
}
.dialog {
  width: 100%;
  max-width: 520px;
  margin: 8vh auto 0;
}
.dialog header p {
  color: var(--textSecondary);
  font-size: 15px;
  line-height: 22px;
}
.dialog .rows {
  border: 1px solid var(--border);
  border-radius: var(--inputRadius);
}
.metrics {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 12px;
}
.card.metric {
  display: grid;
  align-content: start;
  gap: 2px;
  padding: 16px;
}
a.metric:hover {
  border-color: var(--tone);
}
.metric > span {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--textSecondary);
  font-size: 13px;
  font-weight: 500;
}
.metric .icon {
  color: var(--tone);
}
.metric strong {
  margin-top: 10px;
  font-size: 28px;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 34px;
}
.steps > li {
  flex-wrap: wrap;
  padding-block: 16px;
}
.steps .row-text {
  flex-basis: 200px;
}
.steps .button {
  min-width: 164px;
}
.instructions {
  display: grid;
  gap: 12px;
  padding-left: 20px;
  list-style: decimal;
  font-size: 15px;
  line-height: 24px;
}
.instructions ::marker {
  color: var(--accentText);
  font-weight: 700;
}
.instructions code {
  display: inline-block;
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--surfaceRaised);
  font-size: 13px;
}
.pairing-code {
  padding: 28px 0;
  border-radius: var(--inputRadius);
  background: var(--background);
  color: var(--accentText);
  font-size: clamp(26px, 7vw, 44px);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.1em;
  line-height: 1;
  text-align: center;
  user-select: all;
}
@media (width < 720px) {
  .account-page .card,
  .card.dialog,
  .card.form {
    padding: 20px;
  }
  .dialog {
    margin-top: 0;
  }
  .metric:last-child:nth-child(odd),
  .filters .button {
    grid-column: 1 / -1;
    margin-top: 0;
  }
  .steps .button {
    width: 100%;
  }
}
