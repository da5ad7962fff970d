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
    {% for field in form if field != form.revision %}{{ form_field(field) }}{% endfor %}
    <div class="actions"><button class="button primary">Save category</button></div>
  </form>
{% endblock %}
