{% csrf_token %}{% if current_property %}<input type="hidden" name="property" value="{{ current_property.id }}">{% endif %}
