{% extends "lists/layout.html" %}
{% from "graphics.html" import icon, illustration %}
{% from "lists/parts.html" import count, entered_badge, zoned_time %}
{% block title %}No entry{% endblock %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/notice.css">
{% endblock %}

{% macro notice_table(items) %}
<table class="notice-table">
  <thead>
    <tr><th scope="col">Field</th><th scope="col">Product</th><th scope="col">No entry until</th></tr>
  </thead>
  <tbody>
    {% for item in items %}
    {% set job, days = item.job, item.summary.days %}
    {% set field_name = catalog.get_field_name(job) %}
    <tr>
      <th scope="row">
        <a href="/backups/{{ job.id }}">{{ field_name or job.name }}</a>
        {% for detail in [
          field_name and job.field and field_name != job.field.name and "Earlier name: " ~ job.field.name,
          field_name and field_name != job.name and "Job: " ~ job.name,
          [job.customer|first_line, job.crop]|select|join(" · "),
          item.shape and "Location: %.5f,\u00a0%.5f"|format(*get_shape_center(item.shape)|reverse),
        ]|select %}
        <span class="notice-detail">{{ detail }}</span>
        {% endfor %}
        {{ entered_badge("Entered by hand") if job.entered_work }}
      </th>
      <td data-label="Product">
        {% for product in job.products %}
        <p>
          <strong>{{ product.name or "Unnamed product" }}</strong>
          <span class="notice-detail">{{ [
            product.active_ingredient,
            product.registration_number and "Reg. no. " ~ product.registration_number,
            "Interval not recorded" if product.reentry_hours is none else "Interval %s\u00a0h"|format(product.reentry_hours|number),
          ]|select|join(" · ") }}</span>
        </p>
        {% else %}
        <p>No product recorded</p>
        {% endfor %}
      </td>
      <td data-label="No entry until">
        {{ caller(item) }}
        {% if days %}
        <span class="notice-detail">Application ended {{ zoned_time(days[-1].ended_at, days[-1].utc_offset_minutes) }}</span>
        {% endif %}
      </td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% endmacro %}

{% block content %}
{% set first_item = (restrictions + unknown_restrictions)|first|default(none) %}
{% set offset = first_item.summary.days[-1].utc_offset_minutes if first_item and first_item.summary.days else 0 %}
{% if first_item %}
<header class="notice-header">
  {{ icon("no-entry") }}
  <div>
    <h1>No entry</h1>
    <p>Keep out of these fields until the time shown.</p>
    {# Not every browser numbers the sheets. #}
    <p class="print-only">The complete list has {{ count(restrictions|length + unknown_restrictions|length, "job") }}.</p>
  </div>
  <button class="button screen-only" type="button" data-print>{{ icon("print") }}Print to post</button>
</header>
{% endif %}
{% if restrictions %}
<section class="card" aria-label="Under restricted entry">
  {% call(item) notice_table(restrictions) %}
  {% set time = get_reentry_time(item.job, item.summary) %}
  {% set offset = time|offset_minutes %}
  <strong class="notice-time">{{ time.strftime("%A") }}, {{ time|date(offset) }}</strong>
  <strong class="notice-time">{{ time|time(offset) }} <small>({{ time.strftime("%H:%M") }}, {{ offset|utc_offset }})</small></strong>
  {% if item.has_missing_interval %}
  <p class="note-warning">It may be later: not every product has an interval. Check the labels.</p>
  {% endif %}
  {% endcall %}
</section>
{% elif not unknown_restrictions %}
<section class="card dialog stack empty-list">
  {{ illustration("check") }}
  <h1>No backed-up job restricts entry</h1>
  <p class="secondary">A job is listed here, ready to print and post, until its restricted-entry interval ends.</p>
</section>
{% endif %}
{% if unknown_restrictions %}
<section class="card">
  <h2>Interval not recorded, last 30 days</h2>
  {% call(item) notice_table(unknown_restrictions) %}
  <strong class="notice-time">Check the label</strong>
  {% endcall %}
</section>
{% endif %}
<footer class="secondary caption notice-footer">
  {% if first_item %}
  {{ count(restrictions|length, "job") }} under restricted entry as of {{ zoned_time(now, offset) }}.
  Times are local to each field: the longest interval entered, counted from the end of the work.
  {% endif %}
  <strong>A job that is unfinished or not backed up is not on this list.</strong>
  The product label governs.
</footer>
{% endblock %}
