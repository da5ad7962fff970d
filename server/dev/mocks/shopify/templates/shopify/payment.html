{% extends "shopify/layout.html" %}
{% block title %}Payment{% endblock %}
{% block content %}
{% include "shopify/summary.html" %}
<h1>Payment</h1>
<form method="post">
  <label for="card-number">Card number</label>
  <input
    id="card-number"
    name="cardNumber"
    inputmode="numeric"
    autocomplete="off"
    required
    value="{{ request.form.cardNumber }}"
    {% if card_error %}aria-invalid="true" aria-describedby="card-error" autofocus{% endif %}
  />
  {% if card_error %}<p id="card-error" class="error" role="alert">{{ card_error }}</p>{% endif %}
  <div class="test-cards">
    <button type="button" value="4242 4242 4242 4242" onclick="form.cardNumber.value = value">
      4242 4242 4242 4242 <span class="muted">Approved test card</span>
    </button>
    <button type="button" value="4000 0000 0000 0002" onclick="form.cardNumber.value = value">
      4000 0000 0000 0002 <span class="muted">Declined test card</span>
    </button>
  </div>
  <button class="submit" type="submit">Pay {{ draft.total_cents | dollars }}</button>
</form>
{% endblock %}
