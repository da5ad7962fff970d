{% extends 'back_office/page.html' %}
{% from 'back_office/macros.html' import action_button, customer_email, order_badges, thumbnail %}
{% block title %}Order {{ order.order_number }}{% endblock %}
{% block breadcrumb %}<a class="overline" href="{{ url_for('.index_view') }}">Orders</a>{% endblock %}
{% block badge %}{{ order_badges(order) }}{% endblock %}

{% set flag_explanations = {
  'wrong_amount': 'The payment differs from the order’s total. Refund it, or accept it as full payment.',
  'test_payment': 'This was paid in Shopify’s test mode, so no money arrived. Cancel it, or accept it.',
  'duplicate_payment': 'The customer paid twice. Refund the second order in Shopify, then clear this flag.',
  'refund_unconfirmed': 'Shopify has not yet confirmed the refund. The order is cancelled when it does.',
} %}

{% block content %}
  {% if order.flag %}
    <div class="notice error actions" role="alert">
      <span>{{ flag_explanations[order.flag] }}</span>
      {% set label = 'Clear the flag' if order.paid_at else 'Accept as paid' %}
      {{ action_button(label, url_for('.resolve', order_id=order.id), confirm=label ~ '?') }}
    </div>
  {% endif %}
  <div class="columns">
    <div class="stack">
      <section class="card stack">
        <h2>Rugs</h2>
        <table>
          <tbody>
            {% for line in order.lines %}
              <tr>
                <td>
                  <div class="media-object">
                    {{ thumbnail(line.rug.image_key) }}
                    <div>
                      <a href="{{ url_for('rugs.edit_rug', rug_id=line.rug_id) }}">{{ line.rug_name }}</a>
                      <p class="hint">{{ format_size_feet(line.width_cm, line.length_cm, line.shape) }} · {{ format_size_cm(line.width_cm, line.length_cm, line.shape) }} · {{ line.sku }}</p>
                      {% if is_undelivered %}<p class="hint">{{ line.reserved_qty }} from stock, {{ line.qty - line.reserved_qty }} to weave</p>{% endif %}
                    </div>
                  </div>
                </td>
                <td class="amount">{{ line.qty }} × {{ line.unit_price_cents | dollars }}</td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
        <dl class="totals">
          <dt>Subtotal</dt><dd>{{ order.subtotal_cents | dollars }}</dd>
          {% if order.discount_cents %}<dt>Discount, {{ order.discount_pct }}%</dt><dd>−{{ order.discount_cents | dollars }}</dd>{% endif %}
          <dt>Shipping</dt><dd>{{ order.shipping_cents | dollars }}</dd>
          <dt>Tax</dt><dd>{{ order.tax_cents | dollars }}</dd>
          <dt><strong>Received</strong></dt><dd><strong>{{ order.received_cents | dollars }}</strong></dd>
          {% if order.refunded_cents %}<dt>Refunded</dt><dd>−{{ order.refunded_cents | dollars }}</dd>{% endif %}
        </dl>
      </section>

      <section class="card stack">
        <h2>Customer</h2>
        <div class="field-row">
          <div>
            <p class="overline">Ship to</p>
            {% if order.address %}
              {% set address = order.address %}
              <address>
                {{ address.recipient_name }}<br>{{ address.line1 }}<br>
                {% if address.line2 %}{{ address.line2 }}<br>{% endif %}
                {{ address.city }} {{ address.region }} {{ address.postal_code }}, {{ address.country }}<br>{{ address.phone }}
              </address>
            {% else %}<p class="muted">The account is deleted. The address is on the order in Shopify.</p>{% endif %}
          </div>
          <div>
            <p class="overline">Email</p>
            <p>{{ customer_email(order.user) }}</p>
            {% if order.tracking_number %}
              <p class="overline">{{ order.carrier }}</p>
              <p>{% if tracking_url %}<a href="{{ tracking_url }}">{{ order.tracking_number }}</a>{% else %}{{ order.tracking_number }}{% endif %}</p>
            {% endif %}
          </div>
        </div>
      </section>

      <section class="card stack">
        <h2>History</h2>
        <ol class="timeline">
          {% for event in order.events %}
            <li>
              <strong>{{ (event.status if event.kind == 'status_change' else event.kind) | label }}</strong>
              {{ event.refund_cents | dollars if event.refund_cents }}
              <span class="hint">{{ event.occurred_at | time }}</span>
              {% if event.note %}<p class="user-text">{{ event.note }}</p>{% endif %}
              {% if event.photo_key %}<img src="{{ build_signed_image_url(event.photo_key, Rendition.CARD) }}" alt="Photo sent to the customer">{% endif %}
            </li>
          {% endfor %}
        </ol>
      </section>
    </div>
    <div class="stack">{% include 'back_office/order_forms.html' %}</div>
  </div>
{% endblock %}
