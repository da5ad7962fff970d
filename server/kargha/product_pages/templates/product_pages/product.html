{% extends "product_pages/rug_layout.html" %}

{% block content %}
{% set materials = rug.materials | join(" and ") | capitalize %}
<div class="product">
  {% include "product_pages/gallery.html" %}
  <div class="details">
    <div class="summary">
      <p class="overline">{% for category in rug.categories[:1] %}{{ category.name }} · {% endfor %}{{ materials }}</p>
      <h1>{{ rug.name }}</h1>
      <p class="price-row">
        <span class="price">{{ "From " if rug.variant_count > 1 }}{{ format_price(rug.from_price_cents) }}</span>
        {% if rug.rating_count %}
        <span>
          <span class="star" role="img" aria-label="Rated">★</span>
          <strong>{{ "%.1f" % rug.rating_avg }}</strong>
          <span class="muted">· {{ rug.rating_count }} review{{ "s" if rug.rating_count > 1 }}</span>
        </span>
        {% endif %}
      </p>
    </div>

    <section class="card">
      <h2>See it on your own floor</h2>
      <p class="muted">
        The Kargha app places this rug in your room at true size. Order there and save up to
        {{ discount_tiers[-1].discount_pct }}% on bigger orders.
      </p>
      {% with app_path = "products/" ~ rug.slug, action_label = "Open in the Kargha app" %}
      {% include "product_pages/app_actions.html" %}
      {% endwith %}
    </section>

    {% if rug.description %}<p class="muted prose">{{ rug.description }}</p>{% endif %}

    <section>
      <h2>Sizes</h2>
      <ul class="sizes">
        {% for variant in rug.variants %}
        <li>
          <strong>{{ format_size_feet(variant.width_cm, variant.length_cm, rug.shape) }}</strong>
          <strong>{{ format_price(variant.price_cents) }}</strong>
          <span class="muted">{{ format_size_cm(variant.width_cm, variant.length_cm, rug.shape) }}</span>
          {% if variant.stock %}
          <span class="in-stock">In stock</span>
          {% else %}
          <span class="made-to-order">Made to order · {{ variant.lead_time_weeks }} week{{ "s" if variant.lead_time_weeks > 1 }}</span>
          {% endif %}
        </li>
        {% endfor %}
      </ul>
    </section>

    <section>
      <h2>The making</h2>
      <dl class="card facts">
        {% set facts = {
          "Material": materials,
          "Knot density": rug.knots_per_sq_in and rug.knots_per_sq_in ~ " per sq in",
          "Origin": rug.origin,
          "Shape": rug.shape | capitalize,
        } %}
        {% for name, value in facts.items() if value %}
        <div><dt class="overline">{{ name }}</dt><dd>{{ value }}</dd></div>
        {% endfor %}
      </dl>
    </section>

    {% if rug.care_notes %}
    <section>
      <h2>Care notes</h2>
      <p class="muted prose">{{ rug.care_notes }}</p>
    </section>
    {% endif %}
  </div>
</div>
{% endblock %}
