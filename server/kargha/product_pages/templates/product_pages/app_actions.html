{# Expects app_path and action_label. #}
<div class="app-actions">
  <a class="button primary" href="kargha://{{ app_path }}">{{ action_label }}</a>
  {% if app_store_url %}<a class="button" href="{{ app_store_url }}">Get it for iPhone</a>{% endif %}
  {% if play_store_url %}<a class="button" href="{{ play_store_url }}">Get it for Android</a>{% endif %}
</div>
