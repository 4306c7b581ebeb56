{% load console %}
{% for message in messages %}{% if message.message %}
  {% if message.level_tag == "error" %}
    <div class="banner tone-danger" role="alert">{% icon "error" %}<p>{{ message }}</p></div>
  {% else %}
    <div class="banner tone-success" role="status">{% icon "check_circle" %}<p>{{ message }}</p></div>
  {% endif %}
{% endif %}{% endfor %}
