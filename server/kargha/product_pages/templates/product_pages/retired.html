{% extends "product_pages/rug_layout.html" %}

{% block content %}
<section class="notice">
  <span class="tile"><img src="{{ rug.image_url }}" alt="{{ rug.name }}, seen from above"></span>
  <p class="overline">No longer woven</p>
  <h1>{{ rug.name }} has left the loom</h1>
  <p class="muted">We no longer sell this design, but there are plenty more to see.</p>
  {% with app_path = "search", action_label = "Browse in the Kargha app" %}
  {% include "product_pages/app_actions.html" %}
  {% endwith %}
</section>
{% endblock %}
