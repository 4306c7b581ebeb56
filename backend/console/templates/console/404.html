{% extends "console/base.html" %}

{% block content %}
{% url "admin:index" as overview_url %}
<div class="card flush">
  {% include "console/parts/empty.html" with empty_icon="search_off" empty_title="There is nothing at this address" empty_message="It may have been removed, or belong to a property that you don't manage." action_label="Go to the overview" action_url=overview_url %}
</div>
{% endblock %}
