{% extends "passes/base.html" %}
{% load i18n static %}
{% block title %}{{ kind }} · {{ guest_pass.property.name }}{% endblock %}
{% block body %}
<article class="pass{% if not guest_pass.is_live %} ended{% endif %}">
  <div class="brand">
    <b><img src="{% static 'brand/logo.svg' %}" alt="" width="28" height="28">{{ guest_pass.property.name }}</b>
    {% if is_open_now %}<span class="status success">{% translate "Works now" %}</span>
    {% elif guest_pass.status == "scheduled" %}<span class="status accent">{% translate "Not started yet" %}</span>
    {% elif guest_pass.status == "active" %}<span class="status accent">{% translate "Outside its hours" %}</span>
    {% elif guest_pass.status == "revoked" %}<span class="status danger">{% translate "Revoked" %}</span>
    {% elif guest_pass.status == "used_up" %}<span class="status">{% translate "Used up" %}</span>
    {% else %}<span class="status">{% translate "Expired" %}</span>{% endif %}
  </div>
  <header>
    <h1>{{ guest_pass.label|default:kind }}</h1>
    <p>{{ kind }} · <b>{{ unit }}</b></p>
  </header>
  {% if guest_pass.is_live %}
  {% if opens_at and not is_open_now %}<p class="notice">{% blocktranslate %}Works from {{ opens_at }}{% endblocktranslate %}</p>{% endif %}
  {% if pin %}<p class="pin" translate="no">{{ pin }}</p>
  {% else %}<img class="qr" src="{{ qr_url }}" alt="{% translate 'QR code of this pass' %}" width="264" height="264">{% endif %}
  <p class="hint">{{ instruction }}{% if pin %} {% blocktranslate %}If it asks who you're visiting, choose {{ unit }}.{% endblocktranslate %}{% endif %}</p>
  {% else %}
  <div class="ending">
    <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="{% if guest_pass.status == 'revoked' %}M5 5l14 14{% elif guest_pass.status == 'used_up' %}M8 12.5l3 3 5-7{% else %}M12 6v6l4 2{% endif %}"/></svg>
    <h2>{% if guest_pass.status == "revoked" %}{% translate "This pass was revoked" %}{% elif guest_pass.status == "used_up" %}{% translate "This pass is used up" %}{% else %}{% translate "This pass has expired" %}{% endif %}</h2>
    <p>{% translate "Ask your host for a new one, or call them from the entrance panel." %}</p>
  </div>
  {% endif %}
  {% if guest_pass.status != "revoked" %}
  <dl>
    <div><dt>{% translate "From" %}</dt><dd>{{ start_day }}<br>{{ start_time }}</dd></div>
    <div><dt>{% translate "Until" %}</dt><dd>{{ end_day }}<br>{{ end_time }}</dd></div>
    {% if weekly %}<div class="wide"><dt>{% translate "Hours" %}</dt><dd>{{ weekly }}</dd></div>{% endif %}
    <div{% if guest_pass.is_delivery or not guest_pass.max_uses %} class="wide"{% endif %}><dt>{% translate "Entrances" %}</dt><dd>{{ entrances }}</dd></div>
    {% if guest_pass.is_delivery %}<div class="wide"><dt>{% translate "One visit" %}</dt><dd>{% translate "Opens each entrance once, within 10 minutes of the first." %}</dd></div>
    {% elif guest_pass.max_uses %}<div><dt>{% translate "Uses" %}</dt><dd>{% blocktranslate with used=guest_pass.use_count limit=guest_pass.max_uses %}{{ used }} of {{ limit }}{% endblocktranslate %}</dd></div>{% endif %}
  </dl>
  {% endif %}
</article>
{% if guest_pass.status != "revoked" %}<p class="zone">{% blocktranslate %}Times are the property's ({{ zone }}).{% endblocktranslate %}</p>{% endif %}
{% if apple_wallet_url %}<a class="button solid" href="{{ apple_wallet_url }}?lang={{ language }}">{% translate "Add to Apple Wallet" %}</a>{% endif %}
{% if google_wallet_url %}<a class="button{% if not apple_wallet_url %} solid{% endif %}" href="{{ google_wallet_url }}?lang={{ language }}">{% translate "Add to Google Wallet" %}</a>{% endif %}
{% if image_url %}<a class="button" href="{{ image_url }}?lang={{ language }}" download="lintel-pass.png">{% translate "Save as an image" %}</a>{% endif %}
{% endblock %}
