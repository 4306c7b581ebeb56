{% extends "console/base.html" %}
{% load console unfold_list %}

{% block content %}
{% if cl.result_count or cl.query or cl.has_active_filters %}{% if cl.search_fields %}
  <div class="toolbar">
    <form class="search" role="search">
      {% icon "search" %}
      <input type="search" name="q" value="{{ cl.query }}" placeholder="{{ cl.search_help_text }}" aria-label="{{ cl.search_help_text }}">
      {% for name, value in cl.params.items %}{% if name != "q" %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endif %}{% endfor %}
    </form>
    {% list_filter_choices cl as choices %}
    <div class="chips">
      {% for choice in choices %}<a href="{{ choice.query_string }}"{% if choice.selected %} aria-current="true"{% endif %}>{{ choice.display }}</a>{% endfor %}
    </div>
  </div>
{% endif %}{% endif %}
<div class="card flush">
  {% if cl.result_count %}
    {% unfold_result_list cl %}
  {% elif cl.query or cl.has_active_filters %}
    {% include "console/parts/empty.html" with empty_icon="search_off" empty_title="Nothing matches" empty_message="Try other words, or clear the filters." action_label="Clear filters" action_url=request.path %}
  {% else %}
    {% include "console/parts/empty.html" with empty_icon=active_link.icon empty_title="Nothing here yet" empty_message=cl.model_admin.empty_message %}
  {% endif %}
</div>
{% if cl.result_count %}
  {% get_page_url cl -1 as previous_url %}{% get_page_url cl 1 as next_url %}
  <nav class="pagination" aria-label="Pages">
    <p>{{ cl.result_count|floatformat:"g" }} in total{% if cl.multi_page %} · Page {{ cl.page_num }} of {{ cl.paginator.num_pages }}{% endif %}</p>
    {% if previous_url %}<a class="button" href="{{ previous_url }}">Previous</a>{% endif %}
    {% if next_url %}<a class="button" href="{{ next_url }}">Next</a>{% endif %}
  </nav>
{% endif %}
{% endblock %}
