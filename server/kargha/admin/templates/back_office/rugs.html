{% extends 'back_office/list.html' %}
{% from 'back_office/macros.html' import empty_state, rug_badge, thumbnail %}

{% block actions %}<a class="button primary" href="{{ url_for('.add_rug') }}">Add a rug</a>{% endblock %}

{% block row %}
  <td>
    <div class="media-object">
      {{ thumbnail(item.image_key) }}
      <div>
        <a href="{{ url_for('.edit_rug', rug_id=item.id) }}">{{ item.name }}</a>
        <p class="hint">{{ ([item.shape] + item.materials) | map('label') | join(' · ') }}</p>
      </div>
    </div>
  </td>
  <td>{{ rug_badge(item) }}</td>
  <td>{{ item.variant_count }}</td>
  <td>{{ item.from_price_cents | dollars if item.variant_count else '–' }}</td>
  <td>{{ '%.1f (%d)' % (item.rating_avg, item.rating_count) if item.rating_count else '–' }}</td>
{% endblock %}

{% block empty %}{{ empty_state('No rugs here', 'Add a rug, or import a product file.') }}{% endblock %}
