{% extends "console/base.html" %}
{% load console %}

{% block content %}
{% if keypad_alerts and keypad_alerts.0.ends_at > now %}
  <div class="banner tone-warning" role="alert">{% icon "dialpad" %}
    <p>Someone may be guessing PINs. Keypads also ask for the unit until {{ keypad_alerts.0.ends_at|format_time }}. Calls, QR passes and the app work as usual.</p>
  </div>
{% endif %}

{% if next_step %}
  <section class="card hero flush">
    <header class="card-header"><h2>Set up your property</h2><span class="hint">{{ done_step_count }} of {{ steps|length }} done</span></header>
    <ol class="rows steps">
      {% for step in steps %}
        <li>
          {% if step.is_done %}{% icon "check" "tile tone-success" %}{% else %}<span class="tile">{{ forloop.counter }}</span>{% endif %}
          <span class="row-text"><strong>{{ step.title }}</strong><small>{{ step.detail }}</small></span>
          {% if step.is_done %}<span class="pill tone-success">Done</span>{% else %}<a class="button{% if step == next_step %} solid{% endif %}" href="{{ step.link.url }}">{{ step.link.label }}</a>{% endif %}
        </li>
      {% endfor %}
    </ol>
  </section>
{% endif %}

{% if metrics %}
  <section class="metrics" aria-label="Summary">
    {% for metric in metrics %}
      <a class="card metric tone-{{ metric.tone }}" href="{{ metric.url }}">
        <span>{% icon metric.icon %}{{ metric.label }}</span><strong>{{ metric.value }}</strong><small>{{ metric.detail }}</small>
      </a>
    {% endfor %}
  </section>

  <div class="columns">
    <section class="card flush">
      <header class="card-header"><h2>Latest activity</h2><a class="link" href="{% url 'admin:entry_log' %}">Entry log</a></header>
      <ul class="rows">
        {% for row in rows %}
          <li>
            {% include "console/parts/entry_picture.html" %}
            <span class="row-text"><strong>{{ row.entrance }} · {{ row.unit }}</strong><small>{{ row.method }}{% if row.pass_label or row.person %} · {% firstof row.pass_label row.person %}{% endif %}</small></span>
            <span class="row-end"><small>{{ row.at|format_time }}</small>{{ row.status.render_pill }}</span>
          </li>
        {% empty %}
          <li class="hint">Calls and entries appear here as they happen.</li>
        {% endfor %}
      </ul>
    </section>
    <div class="stack">
      <section class="card flush">
        <header class="card-header"><h2>Entrances</h2></header>
        <ul class="rows">
          {% for entrance, entrance_icon, entrance_status in entrances %}
            <li>
              {% icon entrance_icon "tile" %}
              <a class="row-text" href="{% url 'admin:entrances_entrance_change' entrance.id %}"><strong>{{ entrance.name }}</strong><small>{{ entrance_status.detail|default:entrance.get_type_display }}</small></a>
              {{ entrance_status.render_pill }}
            </li>
          {% endfor %}
        </ul>
      </section>
      <section class="card flush">
        <header class="card-header"><h2>Keypad alerts</h2></header>
        <ul class="rows">
          {% for alert in keypad_alerts %}
            <li>
              <span class="row-text"><strong>{{ alert.failure_count }} wrong PINs in a day</strong><small>{{ alert.started_at|format_time }}{% if alert.entrance %} · {{ alert.entrance.name }}{% endif %}</small></span>
              {% if alert.ends_at > now %}<span class="pill tone-warning">Active</span>{% else %}<span class="pill tone-neutral">Ended</span>{% endif %}
            </li>
          {% empty %}
            <li class="hint">No sign of PIN guessing in the last 7 days.</li>
          {% endfor %}
        </ul>
      </section>
    </div>
  </div>
{% endif %}
{% endblock %}
