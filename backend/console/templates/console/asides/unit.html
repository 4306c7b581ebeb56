<section class="card flush">
  <header class="card-header"><h2>People</h2><a class="link" href="{% url 'admin:entry_log' %}?unit={{ title|urlencode:'' }}">Entry log</a></header>
  <ul class="rows">
    {% for member, member_status in members %}
      <li>
        <a class="row-text" href="{% url 'admin:properties_membership_change' member.id %}"><strong>{{ member.get_visible_name }}</strong><small>{{ member.get_role_display }} · {{ member.user.email }}</small></a>
        {{ member_status.render_pill }}
      </li>
    {% empty %}
      <li class="hint">This unit is vacant. Visitors who call it see “Unavailable”.</li>
    {% endfor %}
  </ul>
</section>
