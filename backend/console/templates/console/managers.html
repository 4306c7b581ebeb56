{% extends "console/base.html" %}
{% load console %}

{% block content %}
<div class="columns">
  <ul class="card flush rows">
    {% for manager in managers %}
      <li>
        {% icon "shield_person" "tile" %}
        <span class="row-text"><strong>{{ manager.email }}</strong></span>
        {% if manager == request.user %}<span class="pill tone-accent">You</span>{% else %}<a class="button danger" href="{% url 'admin:manager_remove' manager.id %}?property={{ current_property.id }}" aria-label="Remove {{ manager.email }}">Remove</a>{% endif %}
      </li>
    {% endfor %}
  </ul>
  <form class="card form" method="post">
    {% include "console/parts/form_state.html" %}
    <header><h2>Add a manager</h2><p class="hint">They get an e-mail that tells them how to sign in.</p></header>
    {% include "console/parts/fields.html" %}
    <button class="button solid">Add manager</button>
  </form>
</div>
{% endblock %}
