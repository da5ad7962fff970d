{% extends "product_pages/layout.html" %}

{% block title %}Rug not found{% endblock %}

{% block content %}
<section class="notice">
  <h1>We couldn’t find that rug</h1>
  <p class="muted">The link may be incomplete. Ask for it again, or search for the rug by name.</p>
  {% with app_path = "search", action_label = "Search in the Kargha app" %}
  {% include "product_pages/app_actions.html" %}
  {% endwith %}
</section>
{% endblock %}

{% block suggestions_title %}New from the loom{% endblock %}
