{% for category, message in get_flashed_messages(with_categories=true) %}
  {% if category == 'error' %}
    <p class="notice error" role="alert">{{ message }}</p>
  {% else %}
    <p class="notice success" role="status">{{ message }}</p>
  {% endif %}
{% endfor %}
