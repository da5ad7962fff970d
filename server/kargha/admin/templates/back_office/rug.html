{% extends 'back_office/rug_page.html' %}
{% from 'back_office/macros.html' import control, edit_form_header, field_errors, form_field %}

{% macro variant_row(row) %}
  <tr>
    {% for field in [row.size, row.sku, row.price, row.stock, row.lead_time_weeks, row.active] %}
      <td>{{ control(field, aria_label=field.label.text) }}{{ field_errors(field) }}</td>
    {% endfor %}
    <td>
      {{ row.variant_id() }}{{ row.displayed_stock() }}
      {% if not row.variant_id.data %}<button type="button" class="button text" data-remove-row>Remove</button>{% endif %}
    </td>
  </tr>
{% endmacro %}

{% block head %}
  <script type="module" src="{{ url_for('back_office.static', filename='variants.js') }}"></script>
{% endblock %}

{% block rug_content %}
  <form class="stack" method="post" data-warn-unsaved>
    {{ edit_form_header(form) }}
    <div class="columns">
      <section class="card stack">
        <h2>Story</h2>
        {{ form_field(form.name) }}
        {{ form_field(form.description, rows=5) }}
        <div class="field-row">{{ form_field(form.origin) }}{{ form_field(form.knots_per_sq_in) }}</div>
        {{ form_field(form.care_notes, rows=3) }}
      </section>
      <section class="card stack">
        <h2>Finding it</h2>
        <div class="field-row">{{ form_field(form.shape) }}{{ form_field(form.color_family_override) }}</div>
        {{ form_field(form.materials) }}
        {{ form_field(form.style_category_ids) }}
        {% if not form.style_category_ids.choices %}
          <p class="hint">The shop has no categories yet. Save this rug, then <a href="{{ url_for('categories.add_category') }}">add one</a>.</p>
        {% endif %}
        {{ form_field(form.featured_rank) }}
      </section>
    </div>
    <section class="card stack">
      <h2>Sizes</h2>
      <div class="table-frame">
        <table class="editable">
          <thead>
            <tr>
              {% for field in [new_row.size, new_row.sku, new_row.price, new_row.stock, new_row.lead_time_weeks, new_row.active] %}
                <th scope="col">{{ field.label.text }}</th>
              {% endfor %}
              <td></td>
            </tr>
          </thead>
          <tbody id="variant-rows">{% for row in form.variants %}{{ variant_row(row.form) }}{% endfor %}</tbody>
        </table>
      </div>
      <template id="new-variant-row">{{ variant_row(new_row) }}</template>
      <div class="actions">
        <button type="button" class="button secondary" id="add-variant">Add a size</button>
        <p class="hint">Quantities beyond the stock are made to order.</p>
      </div>
    </section>
    <div class="save-bar"><button class="button primary">Save rug</button></div>
  </form>
{% endblock %}
