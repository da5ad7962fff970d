{% extends 'back_office/list.html' %}
{% from 'back_office/macros.html' import csrf_input, empty_state, thumbnail %}

{% macro moderation_buttons(suffix='') %}
  {% set tab = admin_view.get_tab_name() %}
  {% for status, label, style in [('published', 'Publish', 'secondary'), ('rejected', 'Reject', 'danger')] if status != tab %}
    <button class="button {{ style }}" formaction="{{ url_for('.moderate', status=status, tab=tab) }}">{{ label }}{{ suffix }}</button>
  {% endfor %}
{% endmacro %}

{% block head %}
  <script type="module" src="{{ url_for('back_office.static', filename='reviews.js') }}"></script>
{% endblock %}

{% block items %}
  <form class="actions" id="bulk-moderation" method="post">
    {{ csrf_input() }}
    <label class="checkbox select-all"><input type="checkbox" id="select-all"> Select all on this page</label>
    {{ moderation_buttons(' selected') }}
  </form>
  {# Rendered once, because it is the same for every review. #}
  {% set review_controls = csrf_input() ~ moderation_buttons() %}
  {% for review in data %}
    <article class="card review" aria-label="Review of {{ review.rug.name }}">
      <input type="checkbox" name="review_id" value="{{ review.id }}" form="bulk-moderation" aria-label="Select the review of {{ review.rug.name }}">
      <div class="stack">
        <div class="media-object">
          {{ thumbnail(review.rug.image_key) }}
          <div>
            <a href="{{ url_for('rugs.edit_rug', rug_id=review.rug_id) }}">{{ review.rug.name }}</a>
            <span class="stars" role="img" aria-label="{{ review.stars }} of 5 stars">{{ '★' * review.stars }}{{ '☆' * (5 - review.stars) }}</span>
            <p class="hint">
              {{ review.author_name or 'No name' }} · {{ review.user.email }} · {{ review.created_at | date }} ·
              <a href="{{ url_for('staff_orders.show_order', order_id=review.order_line.order_id) }}">Order</a>
            </p>
          </div>
        </div>
        <p class="user-text">{{ review.body }}</p>
        <ul class="tiles small">
          {% for key in review.photo_keys %}
            <li><a href="{{ build_signed_image_url(key, Rendition.GALLERY) }}"><img src="{{ build_signed_image_url(key, Rendition.CARD) }}" alt="Customer photo {{ loop.index }}" loading="lazy"></a></li>
          {% endfor %}
        </ul>
      </div>
      <form class="actions" method="post">
        <input type="hidden" name="review_id" value="{{ review.id }}">
        {{ review_controls }}
      </form>
    </article>
  {% endfor %}
{% endblock %}

{% block empty %}{{ empty_state('No reviews here', 'New reviews wait under Pending until you publish or reject them.') }}{% endblock %}
