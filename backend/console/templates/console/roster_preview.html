{% extends "console/base.html" %}
{% load console %}

{% block content %}
<section class="metrics" aria-label="Summary">
  {% for label, count in totals.items %}<div class="card metric"><span>{{ label }}</span><strong>{{ count|floatformat:"g" }}</strong></div>{% endfor %}
</section>
{% if former_member_count %}
  <div class="banner tone-warning">{% icon "warning" %}<p>{{ former_member_count }} of these people had left their unit, and would be invited back. Is this an old roster?</p></div>
{% endif %}
{% if no_access_count %}
  <div class="banner tone-warning">{% icon "warning" %}<p>{{ no_access_count }} of these people couldn't open any entrance, because none is a default. <a href="{% url 'admin:entrances_entrance_changelist' %}"><u>Set up entrances</u></a> first.</p></div>
{% endif %}
{% if ignored_headers %}
  <div class="banner tone-accent">{% icon "info" %}<p>These columns are ignored: {{ ignored_headers|join:", "|truncatechars:300 }}</p></div>
{% endif %}
<form class="actions" method="post" action="{% url 'admin:roster_confirm' %}">
  {% include "console/parts/form_state.html" %}
  {% if report.has_changes %}
    <input type="hidden" name="roster" value="{{ signed_rows }}">
    <button class="button solid">Import</button>
  {% else %}
    <div class="banner tone-success">{% icon "check_circle" %}<p>Everything in this roster is already in Lintel.</p></div>
  {% endif %}
  <a class="button plain" href="{% url 'admin:roster' %}">Choose another file</a>
</form>
<div class="card flush">
  <table class="table">
    <thead><tr><th>Unit</th><th>Person</th><th>Role</th><th>Entrances</th><th>Change</th></tr></thead>
    <tbody>
      {% for entry in entries %}
        <tr>
          <th scope="row"><span class="cell"><span><strong>{{ entry.unit.name }}</strong><small>Row {{ entry.row_number }}</small></span></span></th>
          <td data-label="Person"><span class="cell"><span><strong>{{ entry.name }}</strong><small>{{ entry.email|default:"-" }}</small></span></span></td>
          <td data-label="Role">{{ entry.role|capfirst|default:"-" }}</td>
          <td data-label="Entrances">{{ entry.entrances|default:""|join:", "|default:"-" }}</td>
          <td data-label="Change">{% if entry.is_former_member %}<span class="pill tone-warning">Invite again</span>{% else %}<span class="pill tone-{% if entry.action.name == 'NONE' %}neutral{% else %}accent{% endif %}">{{ entry.action }}</span>{% endif %}</td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% if report.entries|length > entries|length %}<p class="hint">Showing {{ entries|length }} of {{ report.entries|length|floatformat:"g" }} rows.</p>{% endif %}
{% endblock %}
