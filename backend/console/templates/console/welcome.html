{% extends "console/base.html" %}
{% load console %}

{% block header %}{% endblock %}

{% block content %}
<div class="card hero form dialog">
  {% icon "apartment" "tile" %}
  <header>
    <h1>{{ title }}</h1>
    <p>Start with your building or community. Four short steps later, residents can answer visitors and open doors from their phones.</p>
  </header>
  <a class="button solid large" href="{% url 'admin:properties_property_add' %}">Add your property</a>
</div>
{% endblock %}
