{% extends "console/base.html" %}
{% load console %}

{% block content %}
<form class="filters" aria-label="Filters">
  {% include "console/parts/fields.html" %}
  <button class="button">Apply</button>
</form>
<div class="card flush">
  {% if rows %}
    <table class="table">
      <thead><tr><th>Entrance</th><th>Unit</th><th>Who</th><th>When</th><th>Result</th></tr></thead>
      <tbody>
        {% for row in rows %}
          <tr>
            <th scope="row"><div class="cell">{% include "console/parts/entry_picture.html" %}<span><strong>{{ row.entrance }}</strong><small>{{ row.method }}</small></span></div></th>
            <td data-label="Unit">{{ row.unit }}</td>
            <td data-label="Who">{% firstof row.pass_label row.person "-" %}</td>
            <td data-label="When">{{ row.at|format_time }}</td>
            <td data-label="Result"><span>{{ row.status.render_pill }} <small>{{ row.reason }}</small></span></td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  {% elif has_filters %}
    {% include "console/parts/empty.html" with empty_icon="search_off" empty_title="Nothing matches" empty_message="Try other days, or clear the filters." action_label="Clear filters" action_url=request.path %}
  {% else %}
    {% include "console/parts/empty.html" with empty_icon="history" empty_title="Nothing here yet" empty_message="Calls, unlocks, passes and PINs appear here as they happen." %}
  {% endif %}
</div>
{% if rows %}
  <nav class="pagination" aria-label="Pages">
    <p>Times are in {{ current_property.timezone }}.</p>
    {% if has_filters %}<a class="button plain" href="{{ request.path }}">Clear filters</a>{% endif %}
    {% if form.before_id.data %}<a class="button" href="?{{ query }}">Newest</a>{% endif %}
    {% if next_cursor %}<a class="button" href="?{{ query }}&amp;before_time={{ next_cursor.at.isoformat|urlencode }}&amp;before_id={{ next_cursor.id }}">Older</a>{% endif %}
  </nav>
{% endif %}
{% endblock %}
