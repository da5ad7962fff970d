{% extends "product_pages/layout.html" %}

{% block title %}{{ rug.name }}{% endblock %}

{% block metadata %}
{% set summary = rug.description | truncate(200) or "A hand-knotted rug from Kargha." %}
<meta name="description" content="{{ summary }}">
<link rel="canonical" href="{{ rug.share_url }}">
<meta property="og:site_name" content="Kargha">
<meta property="og:type" content="product">
<meta property="og:title" content="{{ rug.name }}">
<meta property="og:description" content="{{ summary }}">
<meta property="og:url" content="{{ rug.share_url }}">
<meta property="og:image" content="{{ share_image_url }}">
<meta property="og:image:type" content="image/jpeg">
<meta property="og:image:alt" content="{{ rug.name }}, seen from above">
<meta name="twitter:card" content="summary_large_image">
{% if rug.active %}
<meta property="product:price:amount" content="{{ '%.2f' % (rug.from_price_cents / 100) }}">
<meta property="product:price:currency" content="USD">
{% endif %}
{% endblock %}
