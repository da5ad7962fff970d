{% extends 'back_office/page.html' %}
{% from 'back_office/macros.html' import action_button %}
{% block title %}{{ job.file_name }}{% endblock %}
{% block breadcrumb %}<a class="overline" href="{{ url_for('.index') }}">Import and export</a>{% endblock %}

{% set labels = {'refused': 'Rows refused', 'created': 'New rugs', 'changed': 'Rugs changed', 'unchanged': 'Rugs unchanged'} %}

{% block head %}
  {% if is_running %}<script type="module" src="{{ url_for('back_office.static', filename='refresh.js') }}"></script>{% endif %}
{% endblock %}

{% block actions %}
  {% if job.status == 'ready' and report.has_changes %}
    {{ action_button('Apply the import', url_for('.confirm', job_id=job.id), style='primary') }}
  {% elif job.status == 'applied' %}
    <a class="button primary" href="{{ url_for('.index') }}">Add images</a>
  {% elif not is_running %}
    <a class="button primary" href="{{ url_for('.index') }}">Choose another file</a>
  {% endif %}
{% endblock %}

{% block content %}
  {% if is_running %}
    <section class="card stack" role="status">
      <h2>{{ 'Checking the file' if job.status == 'checking' else 'Importing' }}</h2>
      <progress value="{{ job.progress_pct }}" max="100" aria-label="Progress"></progress>
      <p class="muted">You can leave this page. The shop changes all at once, when the import ends.</p>
    </section>
  {% elif job.status == 'failed' %}
    <p class="notice error" role="alert">{{ job.failure_message }}</p>
  {% else %}
    {% if job.status == 'applied' %}<p class="notice success" role="status">The import is complete.</p>
    {% elif report.has_changes %}<p class="notice info" role="status">This is a preview, and nothing has changed yet. Refused rows will be skipped.</p>
    {% else %}<p class="notice warning" role="status">This file would change nothing.</p>{% endif %}
    <div class="figures">
      {% for outcome in outcomes %}
        <div class="card figure {{ 'urgent' if outcome == 'refused' and report.counts[outcome] }}">
          <span class="overline">{{ labels[outcome] }}</span><strong>{{ '{:,}'.format(report.counts[outcome]) }}</strong>
        </div>
      {% endfor %}
    </div>
    {% for outcome in outcomes if report.entries[outcome] %}
      <section class="card stack">
        <h2>{{ labels[outcome] }}</h2>
        <table>
          <thead><tr><th scope="col">Row</th><th scope="col">Rug</th><th scope="col">{{ 'Reason' if outcome == 'refused' else 'Details' }}</th></tr></thead>
          <tbody>
            {% for entry in report.list_entries(outcome) %}
              <tr><td>{{ entry.row_number }}</td><td>{{ entry.name }}</td><td class="user-text">{{ entry.detail }}</td></tr>
            {% endfor %}
          </tbody>
        </table>
        {% set unlisted_count = report.counts[outcome] - report.entries[outcome] | length %}
        {% if unlisted_count %}<p class="muted">And {{ '{:,}'.format(unlisted_count) }} more.</p>{% endif %}
      </section>
    {% endfor %}
  {% endif %}
{% endblock %}
