{% extends 'back_office/document.html' %}
{% block title %}{{ title }}{% endblock %}

{% block body %}
  <main class="centered">
    <div class="card stack">
      <img src="{{ url_for('back_office.static', filename='icon.svg') }}" alt="" width="56" height="56">
      <h1>{{ title }}</h1>
      <p class="muted">{{ message }}</p>
      <a class="button primary" href="{{ url_for('admin.index') }}">Go to the dashboard</a>
    </div>
  </main>
{% endblock %}
