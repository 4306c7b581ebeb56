{% load static %}<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark light">
  <title>{% block title %}Lintel{% endblock %}</title>
  <link rel="icon" href="{% static 'brand/logo.svg' %}">
  <style nonce="{{ request.csp_nonce }}">
    @font-face { font-family: Inter; font-weight: 100 900; font-display: swap; src: url("{% static 'common/inter.woff2' %}"); }
    :root {
      {% for name, value in tokens.colors.dark.items %}--{{ name }}: {{ value }};{% endfor %}
      --gradient: linear-gradient(135deg, {{ tokens.gradient|join:", " }});
    }
    @media (prefers-color-scheme: light) {
      :root { {% for name, value in tokens.colors.light.items %}--{{ name }}: {{ value }};{% endfor %} }
    }
    * { box-sizing: border-box; margin: 0; }
    body { min-height: 100vh; background: radial-gradient(420px 340px at 50% 90px, color-mix(in srgb, var(--accent) 14%, transparent), transparent) no-repeat var(--background); color: var(--textPrimary); font: 1rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
    main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; max-width: 440px; margin: 0 auto; padding: 24px 20px 40px; }
    h1 { font-size: min(1.875rem, 11vw); line-height: 1.2; font-weight: 800; letter-spacing: -0.02em; }
    p { color: var(--textSecondary); }
    .hero { display: grid; justify-items: center; gap: 12px; padding: 48px 0 20px; text-align: center; }
    .card { padding: 20px; border: 1px solid var(--border); border-radius: {{ tokens.radius.card }}px; background: var(--surface); }
    .hero > * { text-wrap: balance; }
    .steps { display: grid; gap: 16px; margin-bottom: 12px; counter-reset: step; }
    .steps li { display: flex; align-items: center; gap: 14px; }
    .steps li::before { counter-increment: step; content: counter(step); display: grid; place-content: center; flex: none; width: 40px; height: 40px; border-radius: {{ tokens.radius.button }}px; background: color-mix(in srgb, var(--accentText) 12%, transparent); color: var(--accentText); font-weight: 700; }
    .button { display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 56px; padding: 12px 20px; border-radius: {{ tokens.radius.buttonLarge }}px; background: var(--surfaceRaised); color: var(--textPrimary); font-weight: 600; text-align: center; text-decoration: none; }
    .button.solid { background: var(--accent); color: var(--onAccent); }
    {% block style %}{% endblock %}
  </style>
</head>
<body>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
