a:focus-visible { outline: 2px solid var(--accentText); outline-offset: 2px; }
.pass { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; padding: 20px; border: 1.5px solid transparent; border-radius: {{ tokens.radius.hero }}px; background: radial-gradient(80% 220px at 100% 0, color-mix(in srgb, var(--accent) 14%, transparent), transparent) padding-box, linear-gradient(var(--surface), var(--surface)) padding-box, var(--gradient) border-box; }
.pass.ended { border-color: var(--border); background: var(--surface); }
.brand { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 8px; }
.brand b { display: flex; align-items: center; gap: 8px; font-weight: 600; }
.status { padding: 4px 12px; border-radius: 99px; background: color-mix(in srgb, currentColor 10%, var(--surface)); color: var(--textSecondary); font-size: 0.8125rem; font-weight: 600; }
.status.success { color: var(--success); }
.status.accent { color: var(--accentText); }
.status.danger { color: var(--danger); }
.pass h1 { margin-bottom: 4px; font-size: 1.625rem; }
.pass h1 + p b { display: inline-block; color: var(--textPrimary); font-weight: 600; }
.hero h1, .hero p, .ending p { text-wrap: balance; }
.qr { justify-self: center; width: min(100%, 264px); height: auto; border: 1px solid var(--border); border-radius: 20px; background: {{ tokens.qr.background }}; }
.pin { padding: 24px 8px; border-radius: 20px; background: var(--surfaceRaised); color: var(--textPrimary); font-size: clamp(2rem, 13vw, 3.25rem); font-weight: 800; font-variant-numeric: tabular-nums; letter-spacing: 0.04em; line-height: 1.2; text-align: center; user-select: all; }
.hint, .zone { font-size: 0.875rem; text-align: center; text-wrap: balance; }
.notice { padding: 12px 16px; border-radius: 14px; background: color-mix(in srgb, var(--accentText) 10%, var(--surface)); color: var(--accentText); font-size: 0.875rem; font-weight: 600; text-align: center; text-wrap: balance; }
.ending { display: grid; justify-items: center; gap: 8px; padding: 24px 0; text-align: center; }
.ending svg { width: 72px; height: 72px; margin-bottom: 8px; padding: 20px; border-radius: 50%; background: var(--surfaceRaised); fill: none; stroke: var(--textSecondary); stroke-width: 1.6; stroke-linecap: round; }
.ending h2 { font-size: 1.25rem; }
dl { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 16px; padding-top: 16px; border-top: 1px dashed var(--border); }
dl .wide { grid-column: 1 / -1; }
dt { margin-bottom: 2px; color: var(--textSecondary); font-size: 0.75rem; font-weight: 700; letter-spacing: 0.04em; text-transform: uppercase; }
dd { font-weight: 600; }
.zone { padding: 4px 0; }
.languages { display: flex; flex-wrap: wrap; justify-content: center; gap: 4px; }
.languages a { display: flex; align-items: center; min-height: 44px; padding: 0 14px; border-radius: {{ tokens.radius.button }}px; color: var(--textSecondary); font-size: 0.875rem; font-weight: 600; text-decoration: none; }
.languages [aria-current] { background: var(--surfaceRaised); color: var(--textPrimary); }
@media print { .button, .languages { display: none; } }
