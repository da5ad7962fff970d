{% extends 'back_office/page.html' %}
{% from 'back_office/macros.html' import badge, csrf_input, form_field %}
{% block title %}Import and export{% endblock %}
{% block actions %}<a class="button secondary" href="{{ url_for('.export') }}">Export all rugs</a>{% endblock %}

{% block head %}
  <script type="module" src="{{ url_for('back_office.static', filename='images.js') }}"></script>
{% endblock %}

{% block content %}
  <div class="columns even">
    <form class="card stack" method="post" enctype="multipart/form-data">
      {{ csrf_input() }}
      <h2>1. Rugs and sizes</h2>
      <p class="muted">Shopify’s product CSV, or an edited export, up to 50 MB. Nothing changes until you confirm the preview.</p>
      {{ form_field(form.file) }}
      {{ form_field(form.should_update_stock) }}
      <div class="actions"><button class="button primary">Preview the import</button></div>
    </form>

    <form class="card stack" id="image-form" action="{{ url_for('.add_image') }}">
      {{ csrf_input() }}
      <h2>2. Images</h2>
      <p class="muted">Each file is matched by its name to the image column of the product file, or to a rug’s handle. A rug’s first image must show it from above.</p>
      <div class="field">
        <label for="images">Images</label>
        <input id="images" type="file" accept="image/jpeg,image/png,image/webp" multiple required>
      </div>
      <div class="actions"><button class="button secondary">Upload the images</button></div>
      <progress hidden aria-label="Images uploaded"></progress>
      <ul class="stack results" aria-live="polite"></ul>
    </form>
  </div>

  {% if jobs %}
    <section class="card stack">
      <h2>Recent imports</h2>
      <table>
        <tbody>
          {% for job in jobs %}
            <tr>
              <td><a href="{{ url_for('.show_import', job_id=job.id) }}">{{ job.file_name }}</a></td>
              <td>{{ badge(job.status | label, {'applied': 'success', 'failed': 'error'}.get(job.status, 'info')) }}</td>
              <td class="amount">{{ job.created_at | time }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </section>
  {% endif %}
{% endblock %}
