{% from 'back_office/macros.html' import csrf_input, form_field %}

{% macro order_form(name, title, is_open=false, confirm=none) %}
  <details class="card" {{ 'open' if is_open or submitted_name == name }}>
    <summary><h2>{{ title }}</h2></summary>
    <form class="stack" method="post" enctype="multipart/form-data" {% if confirm %}data-confirm="{{ confirm }}"{% endif %}>
      {{ csrf_input() }}
      <input type="hidden" name="form_name" value="{{ name }}">
      {{ caller(forms[name]) }}
    </form>
  </details>
{% endmacro %}

<datalist id="carriers">{% for carrier in carriers %}<option value="{{ carrier }}">{% endfor %}</datalist>

{% if forms.stage.next_status.choices %}
  {% call(form) order_form('stage', 'Move to the next stage', is_open=true) %}
    <input type="hidden" name="{{ form.expected_status.name }}" value="{{ order.status }}">
    {{ form_field(form.next_status) }}
    <div class="field-row shipping-fields">{{ form_field(form.carrier) }}{{ form_field(form.tracking_number) }}</div>
    {{ form_field(form.note) }}
    {{ form_field(form.photo) }}
    <button class="button primary">Update and notify the customer</button>
  {% endcall %}
{% endif %}

{% if is_undelivered %}
  {% call(form) order_form('estimate', 'Due ' ~ order.estimated_delivery_from | date ~ ' to ' ~ order.estimated_delivery_to | date) %}
    <div class="field-row">{{ form_field(form.from_date) }}{{ form_field(form.to_date) }}</div>
    {{ form_field(form.note) }}
    <button class="button secondary">Send the new dates</button>
  {% endcall %}
{% endif %}

{% if order.status == 'shipped' %}
  {% call(form) order_form('tracking', 'Correct the tracking') %}
    <div class="field-row">{{ form_field(form.carrier) }}{{ form_field(form.tracking_number) }}</div>
    <button class="button secondary">Save tracking</button>
  {% endcall %}
{% endif %}

{% if refundable_cents %}
  {% call(form) order_form('refund', 'Refund', confirm='Refund this amount through Shopify? It cannot be undone.') %}
    <input type="hidden" name="{{ form.expected_refunded_cents.name }}" value="{{ order.refunded_cents }}">
    <p class="muted">Refunding all {{ refundable_cents | dollars }} closes the order. A smaller amount keeps its stage.</p>
    {{ form_field(form.amount_cents) }}
    {{ form_field(form.note) }}
    <button class="button danger">Refund through Shopify</button>
  {% endcall %}
{% endif %}

{% if is_cancellable %}
  {% set question = 'Cancel this order and refund it in full?' if order.received_cents else 'Cancel this order?' %}
  {% call(form) order_form('cancel', 'Cancel', confirm=question ~ ' It cannot be undone.') %}
    <p class="muted">{{ 'The customer is refunded in full' if order.received_cents else 'Nothing has been paid' }}, and reserved rugs go back into stock.</p>
    {{ form_field(form.note) }}
    <button class="button danger">Cancel the order</button>
  {% endcall %}
{% endif %}

{% if not (is_undelivered or refundable_cents or is_cancellable) %}
  <section class="card stack">
    <h2>Closed</h2>
    <p class="muted">This order is {{ order.status }}, and nothing is left to ship or refund.</p>
  </section>
{% endif %}
