{# The page of a ListView. A child fills the blocks `row` and `empty`, or replaces `items`. #}
{% extends 'back_office/page.html' %}
{% from 'back_office/macros.html' import empty_state %}
{% block title %}{{ admin_view.name }}{% endblock %}

{% block content %}
  {% set tabs, current_tab = admin_view.get_tabs(), admin_view.get_tab_name() %}
  <div class="toolbar">
    {% if admin_view.search_hint %}
      <form role="search">
        <input type="hidden" name="tab" value="{{ current_tab }}">
        <input type="search" name="search" value="{{ search or '' }}" maxlength="200" placeholder="{{ admin_view.search_hint }}" aria-label="Search">
        <button class="button secondary">Search</button>
      </form>
    {% endif %}
    {% if tabs | length > 1 %}
      <nav class="tabs" aria-label="Filter">
        {% for name, tab in tabs.items() %}
          <a href="{{ url_for('.index_view', tab=name, search=search or none) }}" {% if name == current_tab %}aria-current="page"{% endif %}>{{ tab.label }}</a>
        {% endfor %}
      </nav>
    {% endif %}
  </div>

  {% if data %}
    {% block items %}
      <div class="card table-frame">
        <table>
          <thead>
            <tr>
              {% for column, label in list_columns %}
                {% set is_sorted = sort_column == loop.index0 %}
                <th scope="col" {% if is_sorted %}aria-sort="{{ 'descending' if sort_desc else 'ascending' }}"{% endif %}>
                  {% if admin_view.is_sortable(column) %}
                    <a href="{{ sort_url(loop.index0, is_sorted) }}">{{ label }}</a>
                  {% else %}{{ label }}{% endif %}
                </th>
              {% endfor %}
            </tr>
          </thead>
          <tbody>
            {% for item in data %}<tr>{% block row scoped %}{% endblock %}</tr>{% endfor %}
          </tbody>
        </table>
      </div>
    {% endblock %}
    <nav class="pager" aria-label="Pages">
      <span class="muted">
        {{ '{:,}'.format(page * page_size + 1) }}–{{ '{:,}'.format(page * page_size + data | length) }}
        {% if count is not none %}of {{ '{:,}'.format(count) }}{% endif %}
      </span>
      {% if page > 0 %}<a class="button secondary" href="{{ pager_url(page - 1) }}">Previous</a>{% endif %}
      {% if page + 1 < num_pages %}<a class="button secondary" href="{{ pager_url(page + 1) }}">Next</a>{% endif %}
    </nav>
  {% elif search %}
    {{ empty_state('Nothing matches', 'Check the spelling, or look under another tab.') }}
  {% elif page > 0 %}
    {{ empty_state('The list ends before this page', 'Choose the section or a tab again to go back to its start.') }}
  {% elif current_tab != tabs | first %}
    {{ empty_state('Nothing under ' ~ tabs[current_tab].label, 'Look under another tab.') }}
  {% else %}
    {% block empty %}{% endblock %}
  {% endif %}
{% endblock %}
