{% extends 'back_office/list.html' %}
{% from 'back_office/macros.html' import empty_state %}

{# Only orders and rugs are never deleted. #}
{% macro subject(entry) %}
  {% set text = entry.subject_type | label ~ ' ' ~ entry.subject_id %}
  {% if entry.subject_type == 'order' %}<a href="{{ url_for('staff_orders.show_order', order_id=entry.subject_id) }}">{{ text }}</a>
  {% elif entry.subject_type == 'rug' %}<a href="{{ url_for('rugs.edit_rug', rug_id=entry.subject_id) }}">{{ text }}</a>
  {% else %}{{ text }}{% endif %}
{% endmacro %}

{% block row %}
  <td class="nowrap">{{ item.created_at | time }}</td>
  <td>{{ item.actor.email if item.actor else 'Command line or deleted account' }}</td>
  <td class="nowrap">{{ item.action | label }}</td>
  <td class="nowrap">{{ subject(item) }}</td>
  <td>
    {% for label, text in admin_view.describe_changes(item.changes) %}
      <p class="hint user-text"><strong>{{ label }}:</strong> {{ text }}</p>
    {% endfor %}
  </td>
{% endblock %}

{% block empty %}{{ empty_state('No changes yet', 'Every change that staff make is listed here.') }}{% endblock %}
