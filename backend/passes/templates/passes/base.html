{% extends "common/page.html" %}
{% load i18n %}
{% block style %}{% include "passes/styles.html" %}{% endblock %}
{% block content %}
{% block body %}{% endblock %}
<nav class="languages" aria-label="{% translate 'Language' %}">
  {% for code, name in languages %}<a href="?lang={{ code }}" lang="{{ code }}" hreflang="{{ code }}"{% if code == language %} aria-current="true"{% endif %}>{{ name }}</a>{% endfor %}
</nav>
{% endblock %}
