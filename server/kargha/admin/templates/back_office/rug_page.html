{# What a rug's two pages share. #}
{% extends 'back_office/page.html' %}
{% from 'back_office/macros.html' import action_button, rug_badge %}
{% block title %}{{ rug.name if rug.id else 'New rug' }}{% endblock %}
{% block breadcrumb %}<a class="overline" href="{{ url_for('rugs.index_view') }}">Rugs</a>{% endblock %}
{% block badge %}{% if rug.id %}{{ rug_badge(rug) }}{% endif %}{% endblock %}

{% block actions %}
  {% if rug.published_at %}<a class="button secondary" href="{{ build_share_url(rug.slug) }}">View page</a>{% endif %}
  {% if rug.active %}
    {{ action_button('Retire', url_for('rugs.retire', rug_id=rug.id), confirm='Retire this rug? It leaves the shop, and its orders and links stay.') }}
  {% elif rug.id and not missing_requirements %}
    {{ action_button('Put on sale', url_for('rugs.publish', rug_id=rug.id), style='primary') }}
  {% endif %}
{% endblock %}

{% block content %}
  {% if rug.id %}
    {% if missing_requirements %}
      <p class="notice warning">Before it can go on sale, this rug needs {{ missing_requirements | prose_list }}.</p>
    {% endif %}
    <nav class="tabs" aria-label="Rug">
      {% for label, endpoint in [('Details and sizes', 'rugs.edit_rug'), ('Images and clips', 'rug_media.show_media')] %}
        <a href="{{ url_for(endpoint, rug_id=rug.id) }}" {% if request.endpoint == endpoint %}aria-current="page"{% endif %}>{{ label }}</a>
      {% endfor %}
    </nav>
  {% endif %}
  {% block rug_content %}{% endblock %}
{% endblock %}
