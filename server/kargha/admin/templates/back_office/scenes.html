{% extends 'back_office/page.html' %}
{% from 'back_office/macros.html' import badge, empty_state %}
{% block title %}Room scenes{% endblock %}
{% block actions %}<a class="button primary" href="{{ url_for('.add_scene') }}">Add a room</a>{% endblock %}

{% block content %}
  {% if scenes %}
    <ul class="tiles large">
      {% for scene in scenes %}
        <li>
          <a href="{{ url_for('.edit_scene', scene_id=scene.id) }}">
            <img src="{{ build_image_url(scene.photo_key, Rendition.GALLERY) }}" alt="">{{ scene.name }}
          </a>
          <p class="hint">{{ scene.room_type | label }} · {{ scene.floor_width_cm }} × {{ scene.floor_depth_cm }} cm {% if not scene.active %}{{ badge('Hidden') }}{% endif %}</p>
        </li>
      {% endfor %}
    </ul>
  {% else %}
    {{ empty_state('No rooms yet', 'Photograph a room once, and every rug appears in it at true size.') }}
  {% endif %}
{% endblock %}
