{% macro csrf_input() %}
  <input type="hidden" name="csrf_token" value="{{ csrf_token() }}">
{% endmacro %}

{# The start of an EditForm. A response to a POST shows input that was not saved. #}
{% macro edit_form_header(form) %}
  {{ csrf_input() }}
  {{ form.revision(data_unsaved=request.method == 'POST') }}
  {% if form.errors %}
    <p class="notice error" role="alert">{{ form.revision.errors | first or 'Nothing was saved. Correct the marked fields.' }}</p>
  {% endif %}
{% endmacro %}

{% macro field_errors(field) %}
  {% if field.errors %}
    <p class="field-error" id="{{ field.id }}-error" role="alert">{{ field.errors | join(' ') }}</p>
  {% endif %}
{% endmacro %}

{# The control alone, linked to its error for screen readers. #}
{% macro control(field) %}
  {% if field.errors %}
    {{ field(aria_invalid='true', aria_describedby=field.id ~ '-error', **kwargs) }}
  {% else %}
    {{ field(**kwargs) }}
  {% endif %}
{% endmacro %}

{% macro form_field(field) %}
  {% if field.type == 'CheckboxListField' %}
    <fieldset class="field choices">
      <legend>{{ field.label.text }}</legend>
      {{ field() }}
      {% if field.description %}<p class="hint">{{ field.description }}</p>{% endif %}
      {{ field_errors(field) }}
    </fieldset>
  {% elif field.type == 'BooleanField' %}
    <label class="checkbox">{{ field() }} {{ field.label.text }}</label>
  {% else %}
    <div class="field">
      {{ field.label }}
      {{ control(field, **kwargs) }}
      {% if field.description %}<p class="hint">{{ field.description }}</p>{% endif %}
      {{ field_errors(field) }}
    </div>
  {% endif %}
{% endmacro %}

{# A button that posts to `url`, after the question in `confirm` if there is one. #}
{% macro action_button(label, url, style='secondary', confirm=none, description=none) %}
  <form method="post" action="{{ url }}" {% if confirm %}data-confirm="{{ confirm }}"{% endif %}>
    {{ csrf_input() }}
    <button class="button {{ style }}" {% if description %}aria-label="{{ description }}"{% endif %}>{{ label }}</button>
  </form>
{% endmacro %}

{% macro badge(label, tone='neutral') %}
  <span class="badge {{ tone }}">{{ label }}</span>
{% endmacro %}

{% macro order_badges(order) %}
  {% set tones = {'paid': 'info', 'weaving': 'warning', 'finishing': 'warning', 'shipped': 'info', 'delivered': 'success'} %}
  {{ badge(order.status | label, tones.get(order.status, 'neutral')) }}
  {% if order.flag %}{{ badge(order.flag | label, 'error') }}{% endif %}
{% endmacro %}

{% macro rug_badge(rug) %}
  {% if rug.active %}{{ badge('For sale', 'success') }}
  {% elif rug.published_at %}{{ badge('Retired') }}
  {% else %}{{ badge('Draft', 'warning') }}{% endif %}
{% endmacro %}

{% macro thumbnail(key) %}
  <span class="thumbnail">
    {% if key %}<img src="{{ build_image_url(key, Rendition.THUMBNAIL) }}" alt="" loading="lazy">{% endif %}
  </span>
{% endmacro %}

{% macro order_link(order) %}
  <a href="{{ url_for('staff_orders.show_order', order_id=order.id) }}">{{ order.order_number }}</a>
{% endmacro %}

{% macro customer_email(user) %}{{ user.email if user else 'Deleted account' }}{% endmacro %}

{% macro empty_state(title, text) %}
  <div class="card empty">
    <img src="{{ url_for('back_office.static', filename='icon.svg') }}" alt="" width="72" height="72">
    <h2>{{ title }}</h2>
    <p class="muted">{{ text }}</p>
  </div>
{% endmacro %}
