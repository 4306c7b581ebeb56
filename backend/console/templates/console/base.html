{% extends "unfold/layouts/skeleton.html" %}
{% load console %}

{% block title %}{{ title }} · Lintel{% endblock %}
{% block extrahead %}{{ form.media.js }}{% endblock %}

{% block base %}
<a class="skip-link button solid" href="#content">Skip to content</a>
<div class="shell">
  {% include "console/parts/sidebar.html" %}
  <main id="content" class="page">
    {% include "console/parts/messages.html" %}
    {% block header %}
    <header class="page-header">
      <div>
        {% if active_link and active_link.url != request.path and active_link.label != title and current_property and active_link.label != "Property settings" %}
          <a class="back-link" href="{{ active_link.url }}">{% icon "arrow_back" %}{{ active_link.label }}</a>
        {% endif %}
        <div class="heading"><h1>{{ title }}</h1>{{ status.render_pill }}</div>
        {% if description %}<p>{{ description }}</p>{% endif %}
      </div>
      <div class="actions">
        {% for link in page_actions %}{% include "console/parts/button.html" %}{% endfor %}
      </div>
    </header>
    {% endblock %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
