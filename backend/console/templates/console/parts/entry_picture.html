{% load console %}
{% if row.snapshot_url %}
  <button class="snapshot" type="button" popovertarget="snapshot-{{ forloop.counter }}" aria-label="Enlarge the visitor's snapshot"><img src="{{ row.snapshot_url }}" alt="" loading="lazy"></button>
  <figure id="snapshot-{{ forloop.counter }}" popover>
    <img src="{{ row.snapshot_url }}" alt="The visitor" loading="lazy">
    <figcaption>{{ row.entrance }} · {{ row.unit }} · {{ row.at|format_time }}</figcaption>
  </figure>
{% else %}{% icon row.icon "tile" %}{% endif %}
