<!doctype html>
{% with colors=tokens.colors.light %}
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ mail.subject }}</title>
</head>
<body style="margin:0;padding:32px 16px;background:{{ colors.background }};color:{{ colors.textPrimary }};font:16px/24px Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
  <div role="main" style="max-width:480px;margin:0 auto;overflow-wrap:anywhere">
    <p style="margin:0 0 20px;font-size:22px;font-weight:800;letter-spacing:-0.4px">
      <img src="{{ public_url }}/static/common/logo.png" alt="" width="32" height="32" style="vertical-align:-7px;margin-right:6px">Lintel
    </p>
    <div style="padding:1px;border-radius:{{ tokens.radius.card }}px;background-color:{{ colors.surfaceRaised }};background-image:linear-gradient(135deg,{{ tokens.gradient|join:',' }})">
    <div style="padding:28px 24px;border-radius:{{ tokens.radius.card|add:-1 }}px;background:{{ colors.surface }}">
      <h1 style="margin:0 0 12px;font-size:24px;line-height:30px;letter-spacing:-0.4px">{{ mail.heading }}</h1>
      {% for paragraph in mail.paragraphs %}
      <p style="margin:12px 0 0;color:{{ colors.textSecondary }}">{{ paragraph }}</p>
      {% endfor %}
      {% if mail.items %}
      <ul style="margin:12px 0 0;padding-left:20px">{% for item in mail.items %}<li>{{ item }}</li>{% endfor %}</ul>
      {% endif %}
      {% if mail.code %}
      <p style="margin:24px 0 0;padding:20px 0;border-radius:{{ tokens.radius.input }}px;background:{{ colors.background }};color:{{ colors.accentText }};text-align:center;font-size:34px;line-height:40px;font-weight:800;letter-spacing:8px">{{ mail.code }}</p>
      {% endif %}
      {% if mail.action_url %}
      <a href="{{ mail.action_url }}" style="display:block;margin-top:24px;padding:16px;border-radius:{{ tokens.radius.buttonLarge }}px;background:{{ colors.accent }};color:{{ colors.onAccent }};text-align:center;font-weight:600;text-decoration:none">{{ mail.action_label }}</a>
      {% endif %}
    </div>
    </div>
    {% if mail.footnote %}
    <p style="margin:20px 4px 0;color:{{ colors.textSecondary }};font-size:14px;line-height:20px">{{ mail.footnote }}</p>
    {% endif %}
  </div>
</body>
</html>
{% endwith %}
