{% extends "product_pages/rug_layout.html" %}

{% block content %}
<section class="notice">
  <span class="tile"><img src="{{ rug.image_url }}" alt="{{ rug.name }}, seen from above"></span>
  <p class="overline">Retired design</p>
  <h1>{{ rug.name }} is no longer available</h1>
  <p class="muted">We no longer sell this design, but our weavers make many like it.</p>
  {% with app_path = "search", action_label = "Browse in the Kargha app" %}
  {% include "product_pages/app_actions.html" %}
  {% endwith %}
</section>
{% endblock %}
