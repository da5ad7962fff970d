{% extends 'back_office/page.html' %}
{% from 'back_office/macros.html' import action_button, edit_form_header, form_field %}
{% block title %}{{ category.name or 'New category' }}{% endblock %}
{% block breadcrumb %}<a class="overline" href="{{ url_for('.index') }}">Categories</a>{% endblock %}

{% block actions %}
  {% if request.view_args.category_id %}
    {{ action_button('Delete', url_for('.delete', category_id=category.id), style='danger', confirm='Delete this category?') }}
  {% endif %}
{% endblock %}

{% block content %}
  <form class="card stack narrow" method="post" enctype="multipart/form-data" data-warn-unsaved>
    {{ edit_form_header(form) }}
    {{ form_field(form.name) }}
    {{ form_field(form.sort_order) }}
    {% if form.related_category_ids.choices %}{{ form_field(form.related_category_ids) }}{% endif %}
    {{ form_field(form.hero_image) }}
    {% if category.hero_image_key %}
      <div class="media-object">
        <span class="thumbnail cover"><img src="{{ build_image_url(category.hero_image_key, Rendition.THUMBNAIL) }}" alt="The current tile image"></span>
        <div>{{ form_field(form.should_remove_hero_image) }}</div>
      </div>
    {% endif %}
    <div class="actions"><button class="button primary">Save category</button></div>
  </form>
{% endblock %}
