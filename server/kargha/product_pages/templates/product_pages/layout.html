<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Kargha</title>
    {% block metadata %}{% endblock %}
    <link rel="icon" href="{{ url_for('static', filename='favicon.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='brand.css') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='product-page.css') }}">
  </head>
  <body>
    <header class="masthead">
      <span class="wordmark">Kargha</span>
      <span class="overline">Hand-knotted since 1979</span>
    </header>
    <main>
      {% block content %}{% endblock %}
      {% if suggestions %}
      <section class="suggestions" aria-labelledby="suggestions-title">
        <h2 id="suggestions-title">{% block suggestions_title %}Similar rugs{% endblock %}</h2>
        <ul>
          {% for suggestion in suggestions %}
          <li>
            <a href="{{ url_for('product_pages.get_product_page', slug=suggestion.slug) }}">
              <span class="tile"><img src="{{ suggestion.image_url }}" alt="" loading="lazy"></span>
              <h3>{{ suggestion.name }}</h3>
              <span class="muted">From {{ format_price(suggestion.from_price_cents) }}</span>
            </a>
          </li>
          {% endfor %}
        </ul>
      </section>
      {% endif %}
    </main>
    <footer class="muted">Made by weaving families in India and sold direct, with no middlemen.</footer>
  </body>
</html>
