<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Kargha</title>
    <link rel="icon" href="data:," />
    <style>
      {% include "shopify/styles.css" %}
    </style>
  </head>
  <body>
    <p class="test-banner">Test checkout. No money is taken.</p>
    <header><span class="shop-name">Kargha</span><span class="muted">Secure checkout</span></header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
