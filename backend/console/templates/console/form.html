{% extends "console/base.html" %}

{% block extrastyle %}{{ form.media.css }}{% endblock %}

{% block content %}
<div class="columns">
  <div class="stack">
    <form class="card form" method="post">
      {% include "console/parts/form_state.html" %}
      {% include "console/parts/fields.html" %}
      <div class="actions">
        <button class="button solid">{{ button_label|default:"Save" }}</button>
        {% if add and opts.model_name != "property" and not opts.proxy %}<button class="button" name="_addanother">Save and add another</button>{% endif %}
        <a class="button plain" href="{% firstof cancel_url active_link.url %}">Cancel</a>
      </div>
    </form>
    {% if changes_url %}
      <div class="actions">
        <a class="button plain" href="{{ changes_url }}">See changes</a>
        {% if delete_url %}<a class="button plain danger" href="{{ delete_url }}">Delete {{ opts.verbose_name }}</a>{% endif %}
      </div>
    {% endif %}
  </div>
  {% if aside_template %}{% include aside_template %}{% endif %}
</div>
{% endblock %}
