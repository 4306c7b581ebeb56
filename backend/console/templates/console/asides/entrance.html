<section class="card flush">
  <header class="card-header"><h2>Connection</h2><a class="link" href="{% url 'admin:entry_log' %}?entrance={{ original.id }}">Entry log</a></header>
  <ul class="rows">
    {% if status.detail %}<li><span class="row-text"><strong>{{ status.label }}</strong><small>{{ status.detail }}</small></span></li>{% endif %}
    <li><span class="row-text"><strong>ID for the gateway's config</strong><code>{{ original.id }}</code></span></li>
    {% for panel, panel_status in panels %}
      <li><a class="row-text" href="{% url 'admin:console_panel_change' panel.id %}"><strong>{{ panel.name }}</strong><small>Panel</small></a>{{ panel_status.render_pill }}</li>
    {% empty %}
      <li><span class="row-text"><strong>No panel</strong><small>Visitors can't call from here.</small></span><a class="button" href="{% url 'admin:console_panel_add' %}?entrance={{ original.id }}">Add panel</a></li>
    {% endfor %}
  </ul>
</section>
