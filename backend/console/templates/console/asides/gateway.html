<section class="card flush">
  <header class="card-header"><h2>Entrance IDs for its config</h2></header>
  <ul class="rows">
    {% for entrance, entrance_status in entrances %}
      <li><span class="row-text"><strong>{{ entrance.name }}</strong><code>{{ entrance.id }}</code></span>{{ entrance_status.render_pill }}</li>
    {% endfor %}
  </ul>
</section>
