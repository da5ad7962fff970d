{% extends "shopify/layout.html" %}
{% block title %}Thank you{% endblock %}
{% block content %}
<section class="notice">
  <svg viewBox="0 0 48 48" aria-hidden="true">
    <circle cx="24" cy="24" r="22" />
    <path d="m15 25 6 6 12-13" />
  </svg>
  <h1>Thank you, {{ draft.shipping_address.first_name or draft.shipping_address.name }}</h1>
  <p class="muted">Your order is confirmed. Close this page to return to the app.</p>
</section>
{% include "shopify/summary.html" %}
{% endblock %}
