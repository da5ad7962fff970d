<section class="gallery" aria-label="Pictures" tabindex="0">
  {% for image in rug.gallery %}
  {% if image.kind == "top_down" %}
  <figure class="tile"><img src="{{ image.url }}" alt="{{ rug.name }}, seen from above"></figure>
  {% elif image.is_visualization %}
  {% set variant = rug.variants | selectattr("id", "eq", image.variant_id) | first %}
  {% set setting = "Close-up" if image.kind == "close_up" else image.room_type | replace("_", " ") | capitalize %}
  <figure class="photo">
    <img src="{{ image.url }}" alt="{{ rug.name }}: {{ setting | lower }}" loading="lazy">
    <figcaption>
      Visualisation · {{ setting }} · {{ format_size_feet(variant.width_cm, variant.length_cm, rug.shape) }}
    </figcaption>
  </figure>
  {% else %}
  <figure class="photo"><img src="{{ image.url }}" alt="A photograph of {{ rug.name }}" loading="lazy"></figure>
  {% endif %}
  {% endfor %}
</section>
