{% extends "common/page.html" %}
{% load i18n static %}
{% block title %}{{ title }} · Lintel{% endblock %}
{% block style %}.hero { padding-top: 18vh; }{% endblock %}
{% block content %}
<header class="hero">
  <img src="{% static 'brand/logo.svg' %}" alt="Lintel" width="96" height="96">
  <h1>{{ title }}</h1>
  <p>{{ message }}</p>
</header>
{% if request.path|slice:":9" == "/console/" %}<a class="button solid" href="/console/">{% translate "Open the console" %}</a>{% endif %}
{% endblock %}
