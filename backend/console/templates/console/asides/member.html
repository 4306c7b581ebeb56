{% load console %}
<dl class="card flush facts">
  <div><dt>E-mail</dt><dd>{{ original.user.email }}</dd></div>
  <div><dt>Unit</dt><dd><a class="link" href="{% url 'admin:properties_unit_change' original.tenancy.unit_id %}">{{ original.tenancy.unit.name }}</a></dd></div>
  <div><dt>Role</dt><dd>{{ original.get_role_display }}</dd></div>
  <div><dt>Invited</dt><dd>{{ original.created_at|date:"M j, Y" }}, by {{ original.invited_by_id|yesno:"the holder,a manager,a manager" }}</dd></div>
  {% if original.status == "invited" %}
    <div><dt>Valid until</dt><dd>{{ original.invite_expires_at|format_time }}</dd></div>
  {% else %}
    <div><dt>Calls</dt><dd>{% if not has_phone %}No phone is set up to ring{% elif original.dnd_enabled %}Do Not Disturb is on{% else %}Their phone rings{% endif %}</dd></div>
  {% endif %}
</dl>
