{% extends "console/base.html" %}
{% load console %}

{% block content %}
{% if errors %}
  <div class="banner tone-danger" role="alert">{% icon "error" %}
    <p>{{ error_count|floatformat:"g" }} row{{ error_count|pluralize:" needs,s need" }} a fix, so nothing was imported. Correct the file and choose it again.{% if error_count > errors|length %} The first {{ errors|length }} are below.{% endif %}</p>
  </div>
  <div class="card flush">
    <table class="table">
      <thead><tr><th>Row</th><th>Unit</th><th>E-mail</th><th>What to fix</th></tr></thead>
      <tbody>
        {% for error in errors %}
          <tr>
            <th scope="row"><strong>Row&nbsp;{{ error.row_number }}</strong></th>
            <td data-label="Unit">{{ error.unit_name|truncatechars:40 }}</td>
            <td data-label="E-mail">{{ error.email|truncatechars:60 }}</td>
            <td data-label="What to fix">{{ error.messages|join:" " }}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </div>
{% endif %}
<div class="columns even">
  <form class="card form" method="post" action="{% url 'admin:roster' %}" enctype="multipart/form-data">
    {% include "console/parts/form_state.html" %}
    {% include "console/parts/fields.html" %}
    {# Unfold's script writes the file name to a text input, and throws without one. #}
    <input type="text" hidden>
    <div class="actions"><button class="button solid">Preview import</button></div>
    <p class="hint">An import never removes anyone, and importing the same file twice changes nothing.</p>
  </form>
  <section class="card flush">
    <header class="card-header">
      <h2>Columns</h2>
      <span class="hint">Template: <a class="link" href="{% url 'admin:roster_xlsx_template' %}">Excel</a> or <a class="link" href="{% url 'admin:roster_csv_template' %}">CSV</a></span>
    </header>
    <dl class="facts">
      <div><dt>Unit</dt><dd>Such as 4B or 007. New units are added.</dd></div>
      <div><dt>E-mail</dt><dd>One person a row. Leave it empty for a vacant unit.</dd></div>
      <div><dt>Name</dt><dd>Optional.</dd></div>
      <div><dt>Role</dt><dd>holder, household or staff. A unit has one holder and up to six members. Optional for someone who lives alone.</dd></div>
      <div><dt>Entrances</dt><dd>Optional, such as “Main gate; Garage”. If empty, new people get your default entrances.</dd></div>
    </dl>
  </section>
</div>
{% endblock %}
