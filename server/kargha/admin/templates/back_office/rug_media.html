{% extends 'back_office/rug_page.html' %}
{% from 'back_office/macros.html' import action_button, csrf_input, form_field %}

{% macro upload_form(field, endpoint) %}
  <form class="inline-form" method="post" enctype="multipart/form-data" action="{{ url_for(endpoint, rug_id=rug.id) }}">
    {{ csrf_input() }}{{ form_field(field) }}
    <button class="button secondary">Upload</button>
  </form>
{% endmacro %}

{% macro item_controls(key, loop, noun) %}
  <div class="actions">
    {% set name = noun ~ ' ' ~ loop.index %}
    {% if not loop.first %}{{ action_button('←', url_for('.move_item', rug_id=rug.id, key=key, direction='earlier'), style='text', description='Move ' ~ name ~ ' earlier') }}{% endif %}
    {% if not loop.last %}{{ action_button('→', url_for('.move_item', rug_id=rug.id, key=key, direction='later'), style='text', description='Move ' ~ name ~ ' later') }}{% endif %}
    {{ action_button('Remove', url_for('.remove_item', rug_id=rug.id, key=key), style='text', description='Remove ' ~ name, confirm='Delete this ' ~ noun ~ '?') }}
  </div>
{% endmacro %}

{% block head %}
  <script type="module" src="{{ url_for('back_office.static', filename='crop.js') }}"></script>
{% endblock %}

{% block rug_content %}
  <section class="card stack">
    <h2>The rug from above</h2>
    <div class="columns even">
      {% if rug.image_key %}
        <div class="canvas">
          <div class="marked-image" id="crop-area">
            <img src="{{ build_image_url(rug.image_key, Rendition.GALLERY) }}" alt="{{ rug.name }} from above" draggable="false">
            <svg viewBox="0 0 100 100" preserveAspectRatio="none" aria-hidden="true"><path class="shade" /><polygon /></svg>
            <span class="handle"></span><span class="handle"></span>
          </div>
        </div>
      {% endif %}
      <div class="stack">
        <p class="muted">Cards show this image whole. A PNG with a transparent background looks best.</p>
        {{ upload_form(image_form.image, '.replace_image') }}
        {% if rug.image_key %}
          <form class="stack" id="crop-form" method="post" action="{{ url_for('.crop_image', rug_id=rug.id) }}">
            {{ csrf_input() }}
            <h3>Crop for Room Preview</h3>
            <p class="muted">Drag the corners to the edge of the pile, without the fringe. This part is laid on the floor at true size.</p>
            <div class="field-row">{% for field in crop_form %}{{ form_field(field) }}{% endfor %}</div>
            <div class="actions"><button class="button secondary">Save crop</button></div>
          </form>
          <h3>Measured colours</h3>
          <ul class="swatches">
            {% for color in rug.colors %}
              <li><svg viewBox="0 0 2 2" role="img" aria-label="{{ color.hex }}"><circle cx="1" cy="1" r="1" fill="{{ color.hex }}" /></svg>{{ (color.share * 100) | round | int }}%</li>
            {% endfor %}
          </ul>
          <p class="muted">
            Shoppers find it under <strong>{{ rug.color_family | label }}</strong>{{ ', as chosen by staff' if rug.is_color_family_overridden }}.
            <a href="{{ url_for('rugs.edit_rug', rug_id=rug.id) }}#color_family_override">Change the colour family</a>
          </p>
        {% endif %}
      </div>
    </div>
  </section>

  <section class="card stack">
    <h2>Photos</h2>
    <p class="muted">The gallery shows them in this order, before the room visualisations.</p>
    <ul class="tiles">
      {% for key in rug.photo_keys %}
        <li><img src="{{ build_image_url(key, Rendition.CARD) }}" alt="Photo {{ loop.index }}">{{ item_controls(key, loop, 'photo') }}</li>
      {% endfor %}
    </ul>
    {{ upload_form(photos_form.photos, '.add_photos') }}
  </section>

  <section class="card stack">
    <h2>Clips</h2>
    <p class="muted">The Reel plays them in this order, before the rendered rooms. Upright MP4 (H.264), up to 200 MB.</p>
    <ul class="tiles">
      {% for key in rug.clip_keys %}
        <li><video src="{{ build_clip_url(key) }}" controls muted preload="metadata"></video>{{ item_controls(key, loop, 'clip') }}</li>
      {% endfor %}
    </ul>
    {{ upload_form(clip_form.clip, '.add_clip') }}
  </section>
{% endblock %}
