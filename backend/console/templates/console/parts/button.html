{% load console %}<a class="button {{ link.variant }}" href="{{ link.url }}">{% if link.icon %}{% icon link.icon %}{% endif %}{{ link.label }}</a>
