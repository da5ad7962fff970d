{% extends 'back_office/document.html' %}
{% from 'back_office/macros.html' import csrf_input %}

{% block body %}
  <div class="shell">
    <header class="sidebar">
      <a class="brand" href="{{ url_for('admin.index') }}">Kargha <span class="overline">Back office</span></a>
      <nav aria-label="Sections">
        {% for item in admin_view.admin.menu() if item.is_visible() %}
          {% set is_current = item.is_active(admin_view) or item.name == admin_view.menu_name %}
          <a href="{{ item.get_url() }}" {% if is_current %}aria-current="page"{% endif %}>{{ item.name }}</a>
        {% endfor %}
      </nav>
      <div class="account">
        <span class="muted">{{ g.staff_session.user.email }}</span>
        <form id="sign-out" method="post" action="{{ url_for('back_office.sign_out') }}">
          {{ csrf_input() }}
          <button class="button text">Sign out</button>
        </form>
      </div>
    </header>
    <main>
      <div class="page-heading">
        <div>
          {% block breadcrumb %}{% endblock %}
          <h1>{{ self.title() }} {% block badge %}{% endblock %}</h1>
        </div>
        <div class="actions">{% block actions %}{% endblock %}</div>
      </div>
      {% include 'back_office/messages.html' %}
      {% block content %}{% endblock %}
    </main>
  </div>
  {% include 'back_office/dialogs.html' %}
{% endblock %}
