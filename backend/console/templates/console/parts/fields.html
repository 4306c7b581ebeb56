{% load console %}
{% for error in form.non_field_errors %}
  <div class="banner tone-danger" role="alert">{% icon "error" %}<p>{{ error }}</p></div>
{% endfor %}
{% for field in form.visible_fields %}
  <div class="field field-{{ field.name }}">
    {% if field.use_fieldset %}
      <fieldset><legend>{{ field.label }}</legend>{{ field }}{% if not field.subwidgets %}<p class="hint">None yet.</p>{% endif %}</fieldset>
    {% elif field.field.widget.input_type == "checkbox" %}
      <label class="toggle">{{ field }}{{ field.label }}</label>
    {% else %}
      <label for="{{ field.id_for_label }}">{{ field.label }}</label>{{ field }}
    {% endif %}
    {{ field.errors }}
    {% if field.help_text %}<div class="hint" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</div>{% endif %}
  </div>
{% endfor %}
