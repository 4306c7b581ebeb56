{% extends "passes/base.html" %}
{% load i18n static %}
{% block body %}
<header class="hero">
  <img src="{% static 'brand/logo.svg' %}" alt="" width="96" height="96">
  {% if is_temporary %}
  <h1>{% translate "One moment" %}</h1>
  <p>{% translate "This page is busy right now. Try again in a minute." %}</p>
  {% else %}
  <h1>{% translate "We can't find this pass" %}</h1>
  <p>{% translate "Check that you opened the whole link, or ask your host to send it again." %}</p>
  {% endif %}
</header>
{% endblock %}
