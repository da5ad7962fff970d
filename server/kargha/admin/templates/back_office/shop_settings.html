{% extends 'back_office/page.html' %}
{% from 'back_office/macros.html' import edit_form_header, form_field %}
{% block title %}Settings{% endblock %}

{% block content %}
  <form class="stack" method="post" data-warn-unsaved>
    {{ edit_form_header(form) }}
    <div class="columns even">
      <section class="card stack">
        <h2>Delivery and returns</h2>
        <div class="field-row">{{ form_field(form.support_email) }}{{ form_field(form.shipping) }}</div>
        <div class="field-row">{{ form_field(form.dispatch_min_days) }}{{ form_field(form.dispatch_max_days) }}</div>
        <div class="field-row">{{ form_field(form.transit_min_days) }}{{ form_field(form.transit_max_days) }}</div>
        <div class="field-row">{{ form_field(form.default_lead_time_weeks) }}{{ form_field(form.return_window_days) }}</div>
      </section>
      <section class="card stack">
        <h2>Policies in the app</h2>
        {{ form_field(form.shipping_policy, rows=5) }}
        {{ form_field(form.returns_policy, rows=5) }}
        {{ form_field(form.privacy_policy, rows=7) }}
      </section>
    </div>
    <div class="save-bar"><button class="button primary">Save settings</button></div>
  </form>
{% endblock %}
