{% load console static %}
<header class="top-bar">
  <button class="icon-button" type="button" aria-label="Menu" x-on:click="sidebarMobileOpen = true" x-bind:aria-expanded="sidebarMobileOpen">{% icon "menu" %}</button>
  <strong>{{ current_property.name|default:"Lintel" }}</strong>
  <img src="{% static 'brand/logo.svg' %}" alt="" width="28" height="28">
</header>
<div class="scrim" x-show="sidebarMobileOpen" x-on:click="sidebarMobileOpen = false"></div>
<aside class="sidebar" x-bind:class="{open: sidebarMobileOpen}" x-on:keydown.escape.window="sidebarMobileOpen = false">
  <a class="brand" href="{% url 'admin:index' %}"><img src="{% static 'brand/logo.svg' %}" alt="" width="30" height="30">Lintel</a>
  {% if current_property %}
    <details class="menu" x-on:click.outside="$el.open = false">
      <summary aria-label="Switch property: {{ current_property.name }}"><span>{{ current_property.name }}</span>{% icon "unfold_more" %}</summary>
      <div>
        {% for property in managed_properties %}
          <a href="{% url 'admin:index' %}?property={{ property.id }}">{% if property == current_property %}{% icon "check" %}{% else %}{% icon "" %}{% endif %}{{ property.name }}</a>
        {% endfor %}
        <a href="{% url 'admin:properties_property_add' %}">{% icon "add" %}Add a property</a>
      </div>
    </details>
  {% endif %}
  <nav aria-label="Console">
    {% if current_property %}{% for section_title, links in navigation.items %}
      {% if section_title %}<h2>{{ section_title }}</h2>{% endif %}
      {% for link in links %}
        <a href="{{ link.url }}"{% if link == active_link %} aria-current="page"{% endif %}>{% icon link.icon %}{{ link.label }}</a>
      {% endfor %}
    {% endfor %}{% endif %}
  </nav>
  <details class="menu account" x-on:click.outside="$el.open = false">
    <summary><span>{{ request.user.email }}</span>{% icon "more_horiz" %}</summary>
    <div>
      <button type="button" x-on:click="switchTheme('light')" x-bind:aria-pressed="adminTheme === 'light'">{% icon "light_mode" %}Light</button>
      <button type="button" x-on:click="switchTheme('dark')" x-bind:aria-pressed="adminTheme === 'dark'">{% icon "dark_mode" %}Dark</button>
      <button type="button" x-on:click="switchTheme('auto')" x-bind:aria-pressed="adminTheme === 'auto'">{% icon "computer" %}System</button>
      <hr>
      <a href="{% url 'admin:password_change' %}">{% icon "key" %}Change password</a>
      <form method="post" action="{% url 'admin:logout' %}">{% csrf_token %}<button>{% icon "logout" %}Sign out</button></form>
    </div>
  </details>
</aside>
