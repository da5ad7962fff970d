{% extends 'back_office/document.html' %}
{% from 'back_office/macros.html' import action_button %}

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
        {{ action_button('Sign out', url_for('back_office.sign_out'), style='text') }}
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
  <dialog class="card" id="confirmation" aria-labelledby="confirmation-question">
    <form class="stack" method="dialog">
      <p id="confirmation-question"></p>
      <div class="actions">
        <button class="button secondary">Go back</button>
        <button class="button primary" value="confirm">Confirm</button>
      </div>
    </form>
  </dialog>
{% endblock %}
