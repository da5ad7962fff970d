<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Kargha back office</title>
    <link rel="icon" href="{{ url_for('back_office.static', filename='icon.svg') }}">
    <link rel="stylesheet" href="{{ url_for('static', filename='brand.css') }}">
    {% for name in ['layout', 'controls', 'content'] %}
      <link rel="stylesheet" href="{{ url_for('back_office.static', filename=name ~ '.css') }}">
    {% endfor %}
    <script type="module" src="{{ url_for('back_office.static', filename='forms.js') }}"></script>
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
