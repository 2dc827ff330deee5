{% from "graphics.html" import icon %}
{% from "lists/parts.html" import count, search_input %}
{# A value that no job has any longer stays selected, so that the form shows what filters. #}
{% macro name_select(name, value, names_by_key) %}
<select class="control{{ " is-active" if value }}" name="{{ name }}" aria-label="{{ name|capitalize }}">
  <option value="">All {{ name }}s</option>
  {% if value and value not in names_by_key %}
  <option value="{{ value }}" selected>{{ value }}</option>
  {% endif %}
  {% for key, label in names_by_key.items() %}
  <option value="{{ key }}"{{ " selected" if key == value }}>{{ label }}</option>
  {% endfor %}
</select>
{% endmacro %}
{% set dates_label = format_date_range(selection.first_date, selection.last_date) %}
{% set selected_field = catalog.fields_by_id.get(selection.field_id) %}
<form class="toolbar screen-only" action="/backups" role="search" autocomplete="off" data-toolbar>
  {{ search_input(selection.search, "Search jobs and products") }}
  <details class="menu">
    <summary class="control{{ " is-active" if selection.has_dates }}"><span>{{ dates_label }}</span></summary>
    <div class="menu-panel">
      <a href="{{ build_selection_url("/backups", selection, first_date=none, last_date=none) }}">All dates</a>
      {% for year in catalog.years %}
      <a href="{{ build_year_url("/backups", selection, year) }}">{{ year }}</a>
      {% endfor %}
      <div class="date-range">
        <label>From <input class="control" type="date" name="from" max="9999-12-31" value="{{ selection.first_date or "" }}"></label>
        <label>To <input class="control" type="date" name="to" max="9999-12-31" value="{{ selection.last_date or "" }}"></label>
        <button class="button">Show these dates</button>
      </div>
    </div>
  </details>
  {{ name_select("customer", selection.customer, catalog.customers_by_key) }}
  <select class="control{{ " is-active" if selection.field_id }}" name="field" aria-label="Field">
    <option value="">All fields</option>
    {% if selection.field_id %}
    <option value="{{ selection.field_id }}" selected>{{ selected_field.name if selected_field else "Unknown field" }}</option>
    {% endif %}
    {# Buffered, as in map.html. #}
    {% filter trim %}
    {% set selected_value = selection.field_id|string %}
    {% for option in catalog.list_field_options(selection.customer) if option.value != selected_value %}
    <option value="{{ option.value }}">{{ option.label }}</option>
    {% endfor %}
    {% endfilter %}
  </select>
  {{ name_select("operator", selection.operator, catalog.operators_by_key) }}
  {{ name_select("product", selection.product, catalog.products_by_key) }}
  {% if (selection.sort, selection.order) != ("date", "desc") %}
  <input type="hidden" name="sort" value="{{ selection.sort }}">
  <input type="hidden" name="order" value="{{ selection.order }}">
  {% endif %}
  {% if table.rows %}
  <details class="menu menu-end">
    <summary class="button">{{ icon("download") }}Download</summary>
    <div class="menu-panel">
      <a href="{{ build_selection_url("/backups/jobs.csv", selection) }}">CSV <span class="secondary caption">{{ count(table.totals.job_count, "job") }}, for a spreadsheet</span></a>
      <a href="{{ build_selection_url("/backups/jobs.geojson", selection) }}">GeoJSON <span class="secondary caption">The covered ground, for mapping software</span></a>
      {% if table.page_count == 1 or selection.page_size == MAXIMUM_PAGE_SIZE %}
      <button type="button" data-print>Print <span class="secondary caption">{{ "The whole list" if table.page_count == 1 else "This page only" }}</span></button>
      {% else %}
      <a href="{{ build_selection_url("/backups", selection, page_size=MAXIMUM_PAGE_SIZE) }}#print">Print <span class="secondary caption">{{ "The whole list" if table.totals.job_count <= MAXIMUM_PAGE_SIZE else count(MAXIMUM_PAGE_SIZE, "job") ~ " at a time" }}</span></a>
      {% endif %}
    </div>
  </details>
  {% endif %}
</form>
{% if selection.has_filters %}
<p class="selection-summary secondary">
  <span>{{ [
    selection.search and "“%s”"|format(selection.search),
    selection.has_dates and dates_label,
    catalog.customers_by_key.get(selection.customer, selection.customer),
    selected_field and selected_field.name,
    catalog.operators_by_key.get(selection.operator, selection.operator),
    catalog.products_by_key.get(selection.product, selection.product),
  ]|select|join(" · ") }}</span>
  {% if table.rows %}
  <a class="screen-only" href="/backups">Clear filters</a>
  {% endif %}
</p>
{% endif %}
