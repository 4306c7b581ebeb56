{% extends "common/page.html" %}
{% load i18n static %}
{% block title %}{% translate "You're invited to Lintel" %}{% endblock %}
{% block content %}
<header class="hero">
  <img src="{% static 'brand/logo.svg' %}" alt="" width="96" height="96">
  <h1>{% translate "You're invited to Lintel" %}</h1>
  <p>{% translate "See who's at the door, let them in from anywhere, and send passes to your guests." %}</p>
</header>
<ol class="card steps">
  <li>{% translate "Install Lintel on your phone." %}</li>
  <li>{% translate "Sign in with the address that received the invitation." %}</li>
  <li>{% translate "Accept the invitation in the app." %}</li>
</ol>
<a class="button solid" href="{{ app_url }}">{% translate "Open Lintel" %}</a>
{% if app_store_url %}<a class="button" href="{{ app_store_url }}">{% translate "Get it on the App Store" %}</a>{% endif %}
{% if play_store_url %}<a class="button" href="{{ play_store_url }}">{% translate "Get it on Google Play" %}</a>{% endif %}
{% endblock %}
