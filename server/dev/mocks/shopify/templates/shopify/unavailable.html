{% extends "shopify/layout.html" %}
{% block title %}Invoice unavailable{% endblock %}
{% block content %}
<section class="notice">
  <h1>This invoice is not available</h1>
  <p class="muted">Close this page and check out again from your cart.</p>
</section>
{% endblock %}
