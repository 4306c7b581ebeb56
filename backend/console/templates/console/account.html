{% extends "unfold/layouts/skeleton.html" %}
{% load static %}

{% block title %}{{ title }} · Lintel{% endblock %}

{% block base %}
<main class="account-page">
  <p class="brand"><img src="{% static 'brand/logo.svg' %}" alt="" width="40" height="40">Lintel</p>
  {% include "console/parts/messages.html" %}
  <form class="card hero form" method="post">
    {% csrf_token %}
    {% if form %}
      <header><h1>{{ title }}</h1>{% if description %}<p class="hint">{{ description }}</p>{% endif %}</header>
      {% include "console/parts/fields.html" %}
      <button class="button solid large">{{ button_label }}</button>
    {% else %}
      <header><h1>This link has expired</h1><p class="hint">A link works once, for 24 hours.</p></header>
      <a class="button solid large" href="{% url 'admin:password_reset' %}">Get a new link</a>
    {% endif %}
  </form>
  {% if is_sign_in %}
    <a class="button plain" href="{% url 'admin:password_reset' %}">Forgot your password?</a>
  {% else %}
    <a class="button plain" href="{% url 'admin:login' %}">Back to sign-in</a>
  {% endif %}
</main>
{% endblock %}
