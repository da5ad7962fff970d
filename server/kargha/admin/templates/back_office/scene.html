{% extends 'back_office/page.html' %}
{% from 'back_office/macros.html' import action_button, control, edit_form_header, field_errors, form_field %}
{% block title %}{{ scene.name if scene else 'New room' }}{% endblock %}
{% block breadcrumb %}<a class="overline" href="{{ url_for('.index') }}">Room scenes</a>{% endblock %}

{% block head %}
  <script type="module" src="{{ url_for('back_office.static', filename='scene.js') }}"></script>
{% endblock %}

{% block actions %}
  {% if scene %}{{ action_button('Delete', url_for('.delete', scene_id=scene.id), style='danger', confirm='Delete this room and its pictures?') }}{% endif %}
{% endblock %}

{% block content %}
  <div class="columns even">
    <div class="stack">
      <section class="card stack">
        <h2>Floor</h2>
        <p class="muted" id="floor-instruction" role="status">Click the corners of the rectangle in which a rug can lie: far left, far right, near right, near left. Drag a point to adjust it.</p>
        <div class="canvas">
          <div class="marked-image" id="floor-area" {{ 'hidden' if not scene }}>
            <img {% if scene %}src="{{ build_image_url(scene.photo_key, Rendition.GALLERY) }}"{% endif %} alt="The room" draggable="false">
            <svg viewBox="0 0 100 100" preserveAspectRatio="none" aria-hidden="true"><polygon class="filled" /></svg>
            {% for corner in form.corners %}<span class="handle">{{ loop.index }}</span>{% endfor %}
          </div>
          <p class="muted placeholder">Choose a photo to mark its floor.</p>
        </div>
      </section>
      {% if preview_rugs %}
        <section class="card stack">
          <h2>With a rug</h2>
          <div class="field">
            <label for="preview-variant">Rug and size</label>
            <select id="preview-variant">
              {% for rug in preview_rugs %}
                <optgroup label="{{ rug.name }}">
                  {% for variant in rug.variants %}
                    <option value="{{ url_for('.render_preview', scene_id=scene.id, variant_id=variant.id) }}" {{ 'selected' if rug == preview_rugs[0] and loop.index0 == loop.length // 2 }}>
                      {{ rug.name }}, {{ format_size_cm(variant.width_cm, variant.length_cm, rug.shape) }}
                    </option>
                  {% endfor %}
                </optgroup>
              {% endfor %}
            </select>
          </div>
          <div class="canvas"><img id="scene-preview" alt="The chosen rug in this room"></div>
        </section>
      {% endif %}
    </div>

    <form class="card stack" id="scene-form" method="post" enctype="multipart/form-data" data-warn-unsaved>
      {{ edit_form_header(form) }}
      <h2>Room</h2>
      <div class="field-row">{{ form_field(form.name) }}{{ form_field(form.room_type) }}</div>
      {{ form_field(form.photo, required=not scene) }}
      <div class="field-row">{{ form_field(form.floor_width_cm) }}{{ form_field(form.floor_depth_cm) }}</div>
      <table class="editable">
        <thead><tr><th scope="col">Point</th><th scope="col">Across (%)</th><th scope="col">Down (%)</th></tr></thead>
        <tbody>
          {% for corner in form.corners %}
            {% set name = ['Far left', 'Far right', 'Near right', 'Near left'][loop.index0] %}
            <tr>
              <th scope="row">{{ loop.index }} {{ name }}</th>
              {% for field in corner.form %}<td>{{ control(field, aria_label=name ~ ', ' ~ field.label.text) }}{{ field_errors(field) }}</td>{% endfor %}
            </tr>
          {% endfor %}
        </tbody>
      </table>
      {{ form_field(form.floor_mask) }}
      {% if scene and scene.floor_mask_key %}{{ form_field(form.should_remove_floor_mask) }}{% endif %}
      {{ form_field(form.shading) }}
      {% if scene and scene.shading_key %}{{ form_field(form.should_remove_shading) }}{% endif %}
      <div class="field-row">{{ form_field(form.sort_order) }}{{ form_field(form.active) }}</div>
      <div class="actions"><button class="button primary">Save room</button></div>
    </form>
  </div>
{% endblock %}
