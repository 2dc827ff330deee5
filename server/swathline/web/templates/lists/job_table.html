{% from "graphics.html" import icon %}
{% from "lists/parts.html" import entered_badge, no_entry_badge, thumbnail %}
{% set path = request.url.path %}
{% set has_field_column = field is undefined %}
{# The sort key, the heading and the order that a first click gives. #}
{% set columns = [
  ("job", "Job", "asc"),
  ("date", "Date", "desc"),
  has_field_column and ("field", "Field", "asc"),
  ("customer", "Customer", "asc"),
  ("work", "Work", "asc"),
  ("product", "Products", "asc"),
  ("operator", "Operator", "asc"),
  ("field_area", "Field " ~ units.name, "desc"),
  ("area", "Covered", "desc"),
]|select|list %}
{% macro area_cell(area_m2) %}
{% set area = units.format_area(area_m2) %}
{{ area.value }}<span class="cell-unit"> {{ area.unit }}</span>
{%- endmacro %}
{% set row_range %}{{ (table.offset + 1)|number }} to {{ (table.offset + table.rows|length)|number }} of {{ table.totals.job_count|number }}{% endset %}
{% if table.page_count > 1 %}
<p class="note-warning print-only">This list is not complete: it has jobs {{ row_range }}. The totals are for all {{ table.totals.job_count|number }}.</p>
{% endif %}
<section class="card list-card" id="jobs" aria-label="Jobs">
  <table class="list-table job-table">
    <thead>
      <tr>
        {% for sort, label, first_order in columns %}
        {% set is_sorted = sort == selection.sort %}
        {% set order = ("asc" if selection.order == "desc" else "desc") if is_sorted else first_order %}
        <th scope="col" class="column-{{ sort }}"{% if is_sorted %} aria-sort="{{ selection.order }}ending"{% endif %}>
          <a href="{{ build_selection_url(path, selection, sort=sort, order=order) }}#jobs">{{ label }}{{ icon("down") if is_sorted }}</a>
        </th>
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for row in table.rows %}
      {% set job = row.job %}
      <tr>
        <th scope="row" class="column-job">
          <a href="/backups/{{ job.id }}">
            {{ thumbnail(row.thumbnail_path) }}
            <span class="clamped">{{ job.name }}</span>
          </a>
          {% if row.summary.reentry_at and row.summary.reentry_at > now %}
          {{ no_entry_badge(job, row.summary) }}
          {% endif %}
          {% if job.entered_work %}
          {{ entered_badge() }}
          {% endif %}
          {% if row.is_shared %}
          <span class="badge screen-only">Shared</span>
          {% endif %}
        </th>
        <td class="column-date" data-label="Date">{{ format_work_dates(job, row.summary) }}</td>
        {% if has_field_column %}
        <td data-label="Field">
          {%- if job.field_id in catalog.fields_by_id %}<a class="clamped" href="/fields/{{ job.field_id }}">{{ catalog.get_field_name(job) }}</a>
          {%- elif job.field %}{{ job.field.name }}{% endif -%}
        </td>
        {% endif %}
        <td data-label="Customer">{% if job.customer %}<span class="clamped">{{ job.customer|first_line }}</span>{% endif %}</td>
        <td data-label="Work">{{ job.implement_type|capitalize }}</td>
        <td data-label="Products">
          {%- if job.products %}<span class="clamped" title="{{ job.products|map(attribute="name")|select|join(", ") }}">{{ job.products[0].name or "Unnamed product" }}{{ "\u00a0+\u00a0%d"|format(job.products|length - 1) if job.products|length > 1 }}</span>{% endif -%}
        </td>
        <td data-label="Operator">{% if job.operator %}<span class="clamped">{{ job.operator }}</span>{% endif %}</td>
        <td class="column-field_area" data-label="Field area">{{ area_cell(job.field.area_m2) if job.field }}</td>
        <td class="column-area">
          {% if row.area_m2 is none %}
          <span class="secondary caption">Not calculated</span>
          {% else %}
          <strong>{{ area_cell(row.area_m2) }}</strong>
          {% if not row.is_whole_job %}
          <span class="secondary caption">of {{ units.format_area(job.area_m2).value }}</span>
          {% endif %}
          {% endif %}
        </td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
{% if table.page_count > 1 %}
<nav class="pager" aria-label="Pages">
  <span class="secondary">Jobs {{ row_range }}</span>
  {% for label, page in [("First", 1), ("Previous", table.page - 1), ("Next", table.page + 1), ("Last", table.page_count)] %}
  {% if page != table.page and 1 <= page <= table.page_count %}
  <a class="control screen-only" href="{{ build_selection_url(path, selection, page=page) }}#jobs">{{ label }}</a>
  {% else %}
  <a class="control screen-only" role="link" aria-disabled="true">{{ label }}</a>
  {% endif %}
  {% endfor %}
</nav>
{% endif %}
