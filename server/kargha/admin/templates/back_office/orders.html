{% extends 'back_office/list.html' %}
{% from 'back_office/macros.html' import customer_email, empty_state, order_badges, order_link %}

{% block row %}
  <td class="nowrap">{{ order_link(item) }}<p class="hint">{{ item.created_at | date }}</p></td>
  <td>{{ item.address.recipient_name if item.address }}<p class="hint">{{ customer_email(item.user) }}</p></td>
  <td>{{ item.lines | map(attribute='rug_name') | unique | join(', ') | truncate(60) }}</td>
  <td>{{ order_badges(item) }}</td>
  <td class="nowrap">{{ '–' if item.status in ['cancelled', 'refunded'] else item.estimated_delivery_to | date }}</td>
  <td>{{ item.total_cents | dollars }}</td>
{% endblock %}

{% block empty %}{{ empty_state('No orders here', 'Orders appear as soon as a shopper checks out.') }}{% endblock %}
