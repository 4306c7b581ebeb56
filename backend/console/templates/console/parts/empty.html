{% load console %}
<div class="empty">
  {% icon empty_icon "tile" %}
  <h2>{{ empty_title }}</h2>
  <p>{{ empty_message }}</p>
  {% if action_url %}<a class="button" href="{{ action_url }}">{{ action_label }}</a>{% endif %}
</div>
