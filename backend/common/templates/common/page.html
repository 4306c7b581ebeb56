{% load static %}<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark light">
  <title>{% block title %}Lintel{% endblock %}</title>
  <link rel="icon" href="{% static 'brand/logo.svg' %}">
  <style nonce="{{ request.csp_nonce }}">
    :root {
      {% for name, value in tokens.colors.dark.items %}--{{ name }}: {{ value }};{% endfor %}
      --gradient: linear-gradient(135deg, {{ tokens.gradient|join:", " }});
    }
    @media (prefers-color-scheme: light) {
      :root { {% for name, value in tokens.colors.light.items %}--{{ name }}: {{ value }};{% endfor %} }
    }
    * { box-sizing: border-box; margin: 0; }
    body { background: var(--background); color: var(--textPrimary); font: 1rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
    main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; max-width: 440px; margin: 0 auto; padding: 24px 20px 40px; }
    h1 { font-size: 1.875rem; line-height: 1.2; font-weight: 800; letter-spacing: -0.02em; }
    p { color: var(--textSecondary); }
    .hero { display: grid; justify-items: center; gap: 12px; padding: 48px 0 20px; text-align: center; }
    .card { padding: 20px; border: 1px solid var(--border); border-radius: {{ tokens.radius.card }}px; background: var(--surface); }
    .steps { display: grid; gap: 12px; margin-bottom: 12px; padding-left: 44px; }
    .steps li { padding-left: 4px; }
    .steps ::marker { color: var(--accentText); font-weight: 700; }
    .button { display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 56px; padding: 12px 20px; border-radius: {{ tokens.radius.buttonLarge }}px; background: var(--surfaceRaised); color: var(--textPrimary); font-weight: 600; text-align: center; text-decoration: none; }
    .button.solid { background: var(--accent); color: var(--onAccent); }
    {% block style %}{% endblock %}
  </style>
</head>
<body>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>
