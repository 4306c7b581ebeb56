{% extends "console/base.html" %}
{% load console %}

{% block header %}{% endblock %}

{% block content %}
<form class="card form dialog" method="post">
  {% include "console/parts/form_state.html" %}
  {% for name, value in confirmation.hidden_values.items %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
  {% if not confirmation.button_label %}{% icon "lock" "tile tone-warning" %}{% elif confirmation.is_destructive %}{% icon "warning" "tile tone-danger" %}{% else %}{% icon "send" "tile" %}{% endif %}
  <header><h1>{{ title }}</h1><p>{{ confirmation.message }}</p></header>
  {% if confirmation.items %}<ul class="rows">{% for item in confirmation.items %}<li>{{ item }}</li>{% endfor %}</ul>{% endif %}
  {% for name, label in confirmation.checkbox_labels.items %}
    <label class="toggle"><input type="checkbox" name="{{ name }}" checked>{{ label }}</label>
  {% endfor %}
  <div class="actions">
    {% if confirmation.button_label %}<button class="button {{ confirmation.is_destructive|yesno:'danger,solid' }}">{{ confirmation.button_label }}</button>{% endif %}
    <a class="button {{ confirmation.button_label|yesno:'plain,' }}" href="{{ confirmation.cancel_url }}">Go back</a>
  </div>
</form>
{% endblock %}
