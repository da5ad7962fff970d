<section class="summary" aria-label="Order summary">
  <dl>
    {% for line_item in draft.line_items %}
    <div>
      <dt>{{ line_item.title }} <span class="muted quantity">Qty {{ line_item.quantity }}</span></dt>
      <dd>{{ line_item.total_cents | dollars }}</dd>
    </div>
    {% endfor %}
  </dl>
  <dl class="amounts">
    {% if draft.applied_discount %}
    <div>
      <dt>{{ draft.applied_discount.title }}</dt>
      <dd>−{{ draft.discount_cents | dollars }}</dd>
    </div>
    {% endif %}
    <div>
      <dt>Shipping</dt>
      <dd>{{ draft.shipping_cents | dollars if draft.shipping_cents else "Free" }}</dd>
    </div>
    <div>
      <dt>Tax</dt>
      <dd>{{ draft.tax_cents | dollars }}</dd>
    </div>
    <div class="total">
      <dt>Total</dt>
      <dd><small class="muted">USD</small> {{ draft.total_cents | dollars }}</dd>
    </div>
  </dl>
</section>
{% set address = draft.shipping_address %}
<section class="delivery" aria-label="Delivery">
  <span class="muted">Ship to</span>
  <span>
    {{ address.name }}, {{ address.address1 }}, {{ address.city }}
    {{ address.province_code or "" }} {{ address.zip }}
  </span>
</section>
