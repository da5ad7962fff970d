{% extends 'back_office/document.html' %}
{% block title %}{{ title }}{% endblock %}

{% block body %}
  <main class="centered">
    <div class="card stack">
      <h1>{{ title }}</h1>
      <p class="muted">{{ message }}</p>
      <a class="button primary" href="{{ url_for('admin.index') }}">Go to the dashboard</a>
    </div>
  </main>
{% endblock %}
