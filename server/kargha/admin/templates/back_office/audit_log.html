{% extends 'back_office/list.html' %}
{% from 'back_office/macros.html' import empty_state %}

{% macro describe(value) %}
  {%- if value is none or value in ['', []] %}empty
  {%- elif value is sequence and value is not string %}{{ value | join(', ') | truncate(80) }}
  {%- else %}{{ value | string | truncate(80) }}{% endif -%}
{% endmacro %}

{% block row %}
  <td class="nowrap">{{ item.created_at | time }}</td>
  <td>{{ item.actor.email if item.actor else 'Command line or deleted account' }}</td>
  <td>{{ item.action | label }}</td>
  <td class="nowrap">{{ item.subject_type | label }} {{ item.subject_id }}</td>
  <td>
    {% for name, change in item.changes.items() %}
      <p class="hint">
        <strong>{{ name | label }}:</strong>
        {% if change is mapping and 'to' in change %}{{ describe(change['from']) }} → {{ describe(change['to']) }}
        {% else %}{{ describe(change) }}{% endif %}
      </p>
    {% endfor %}
  </td>
{% endblock %}

{% block empty %}{{ empty_state('No changes yet', 'Every change that staff make is listed here.') }}{% endblock %}
