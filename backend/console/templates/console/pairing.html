{% extends "console/base.html" %}

{% block content %}
<div class="columns">
  <form class="card hero form" method="post">
    {% include "console/parts/form_state.html" %}
    <ol class="instructions">
      {% if device.kind == "panel" %}
        <li>On the panel at {{ device.entrance.name }}, open <code>{{ public_url }}/panel/</code></li>
        <li>Allow the camera and the microphone.</li>
        <li>Type the pairing code.</li>
      {% else %}
        <li>In the gateway's <code>gateway.yaml</code>, set <code>server.url</code> to <code>{{ public_url }}</code></li>
        <li>Run <code>node lintel-gateway.cjs pair {{ code|default:"CODE" }}</code></li>
        <li>List each relay with its entrance's ID, then run <code>node lintel-gateway.cjs run</code></li>
      {% endif %}
    </ol>
    {% if code %}
      <output class="pairing-code" id="pairing-code">{{ code }}</output>
      <p class="hint">It works once, until {{ device.pairing_expires_at|time:"g:i A" }}. It isn't shown again.</p>
      <div class="actions"><a class="button solid" href="{{ device_url }}">Done</a><button class="button">Get a new code</button></div>
    {% else %}
      <p class="hint">A code works for 15 minutes, so get it when you are at the {{ device.kind }}.{% if device.paired_at %} The current {{ device.kind }} keeps working until the code is used.{% endif %}</p>
      <div class="actions"><button class="button solid">Get pairing code</button><a class="button plain" href="{{ device_url }}">Later</a></div>
    {% endif %}
  </form>
  {% if entrances %}{% include "console/asides/gateway.html" %}{% endif %}
</div>
{% endblock %}
