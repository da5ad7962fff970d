{% extends 'back_office/page.html' %}
{% from 'back_office/macros.html' import empty_state %}
{% block title %}Categories{% endblock %}
{% block actions %}<a class="button primary" href="{{ url_for('.add_category') }}">Add a category</a>{% endblock %}

{% block content %}
  {% if categories %}
    <div class="card table-frame">
      <table>
        <thead><tr><th scope="col">Category</th><th scope="col">Rugs for sale</th><th scope="col">Related</th><th scope="col">Position</th></tr></thead>
        <tbody>
          {% for category in categories.values() %}
            {% set tile = tiles.get(category.id) %}
            <tr>
              <td>
                <div class="media-object">
                  <span class="thumbnail cover">{% if tile %}<img src="{{ tile.hero_image_url }}" alt="">{% endif %}</span>
                  <a href="{{ url_for('.edit_category', category_id=category.id) }}">{{ category.name }}</a>
                </div>
              </td>
              <td>{{ tile.rug_count if tile else 'None, so the app hides it' }}</td>
              <td>{% for related_id in category.related_category_ids %}{{ categories[related_id].name }}{{ ', ' if not loop.last }}{% endfor %}</td>
              <td>{{ category.sort_order }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
  {% else %}
    {{ empty_state('No categories yet', 'Every rug needs one, such as Contemporary, Oriental or Floral.') }}
  {% endif %}
{% endblock %}
