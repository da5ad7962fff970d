{% extends 'back_office/document.html' %}
{% from 'back_office/macros.html' import csrf_input, form_field %}
{% block title %}Sign in{% endblock %}

{% block body %}
  <main class="centered">
    <form class="card stack" id="sign-in" method="post">
      <img src="{{ url_for('back_office.static', filename='icon.svg') }}" alt="" width="56" height="56">
      <div>
        <p class="overline">Kargha back office</p>
        <h1>{{ 'Check your email' if email else 'Sign in' }}</h1>
      </div>
      {% include 'back_office/messages.html' %}
      {{ csrf_input() }}
      {% if email %}
        <p class="muted">We sent a code to {{ email }}.</p>
        {{ form_field(form.code) }}
        <button class="button primary">Sign in</button>
        <a href="{{ url_for('back_office.request_code') }}">Send a new code</a>
      {% else %}
        {{ form_field(form.email, autofocus=true) }}
        <button class="button primary">Email me a code</button>
      {% endif %}
    </form>
  </main>
{% endblock %}
