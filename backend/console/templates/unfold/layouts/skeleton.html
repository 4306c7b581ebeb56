{% extends "unfold/layouts/skeleton.html" %}
{% load static %}

{% block blockbots %}
  {{ block.super }}
  <meta name="htmx-config" content='{"includeIndicatorStyles": false, "allowEval": false}'>
  <link rel="icon" href="{% static 'brand/logo.svg' %}">
  <style nonce="{{ request.csp_nonce }}">
    :root {
      {% for name, value in tokens.colors.light.items %}--{{ name }}: {{ value }};{% endfor %}
      {% for name, value in tokens.radius.items %}--{{ name }}Radius: {{ value }}px;{% endfor %}
      --tint: calc({{ tokens.tintOpacity.light }} * 100%);
      --gradient: linear-gradient(135deg, {{ tokens.gradient|join:", " }});
    }
    :root.dark {
      {% for name, value in tokens.colors.dark.items %}--{{ name }}: {{ value }};{% endfor %}
      --tint: calc({{ tokens.tintOpacity.dark }} * 100%);
    }
  </style>
  <link rel="stylesheet" href="{% static 'console/layout.css' %}">
  <link rel="stylesheet" href="{% static 'console/components.css' %}">
  <link rel="stylesheet" href="{% static 'console/forms.css' %}">
  <link rel="stylesheet" href="{% static 'console/tables.css' %}">
  <link rel="stylesheet" href="{% static 'console/pages.css' %}">
  <script src="{% static 'console/forms.js' %}" defer></script>
{% endblock %}
