{% extends 'back_office/page.html' %}
{% from 'back_office/macros.html' import action_button, customer_email, order_badges, order_link %}
{% block title %}Dashboard{% endblock %}

{% macro figure(label, count, url, is_urgent=false) %}
  <a class="card figure {{ 'urgent' if is_urgent and count }}" href="{{ url }}">
    <span class="overline">{{ label }}</span><strong>{{ '{:,}'.format(count) }}</strong>
  </a>
{% endmacro %}

{% macro order_table(title, orders, empty_text) %}
  <section class="card stack">
    <h2>{{ title }}</h2>
    {% if orders %}
      <table>
        <tbody>
          {% for order in orders %}
            <tr>
              <td>{{ order_link(order) }}<p class="hint">{{ customer_email(order.user) }}</p></td>
              <td>{{ order_badges(order) }}</td>
              <td class="amount">{{ caller(order) }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    {% else %}<p class="muted">{{ empty_text }}</p>{% endif %}
  </section>
{% endmacro %}

{% block content %}
  <div class="figures">
    {% for status, count in summary.stage_counts.items() %}
      {{ figure(status | label, count, url_for('staff_orders.index_view', tab=status)) }}
    {% endfor %}
    {{ figure('Overdue orders', summary.overdue_count, url_for('staff_orders.index_view', tab='overdue'), true) }}
    {{ figure('Flagged payments', summary.flagged_count, url_for('staff_orders.index_view', tab='flagged'), true) }}
    {{ figure('Pending reviews', summary.pending_review_count, url_for('staff_reviews.index_view')) }}
    {{ figure('Failed jobs', summary.failed_job_count, '#failed-jobs', true) }}
  </div>

  <section class="card stack">
    {% set sales = summary.daily_sales %}
    {% set order_count = sales | sum('order_count') %}
    {% set highest_cents = sales | map(attribute='net_cents') | max or 1 %}
    <div class="figure">
      <h2 class="overline">Sales in the last {{ sales | length }} days, after refunds</h2>
      <p><strong>{{ sales | sum('net_cents') | dollars }}</strong> <span class="muted">from {{ order_count }} {{ 'order' if order_count == 1 else 'orders' }}</span></p>
    </div>
    <svg class="bar-chart" viewBox="0 0 {{ sales | length * 10 }} 100" preserveAspectRatio="none" role="img" aria-label="Sales per day">
      {% for day in sales %}
        {% set height = [100 * day.net_cents / highest_cents, 1.5] | max %}
        <rect x="{{ loop.index0 * 10 + 1 }}" y="{{ 100 - height }}" width="8" height="{{ height }}"><title>{{ day.day | date }}: {{ day.net_cents | dollars }}</title></rect>
      {% endfor %}
    </svg>
    <p class="axis hint"><span>{{ sales[0].day | date }}</span><span>Today</span></p>
  </section>

  <div class="columns even">
    {% call(order) order_table('Recent sales', summary.recent_orders, 'No sales yet.') %}{{ order.total_cents | dollars }}{% endcall %}
    <div class="stack">
      {% call(order) order_table('Overdue', summary.overdue_orders, 'Every order is within its delivery estimate.') %}Due {{ order.estimated_delivery_to | date }}{% endcall %}
      <section class="card stack" id="failed-jobs">
        <h2>Failed jobs</h2>
        {% for notification in summary.failed_notifications %}
          <div class="actions spread">
            <div>
              {{ notification.channel | label }}: {{ notification.summary }}
              <p class="hint">{{ notification.created_at | time }} · {{ notification.last_error }}</p>
            </div>
            {{ action_button('Send again', url_for('.retry_notification', notification_id=notification.id)) }}
          </div>
        {% else %}<p class="muted">No email or push has failed.</p>{% endfor %}
      </section>
    </div>
  </div>
{% endblock %}
