{% extends "lists/layout.html" %}
{% from "graphics.html" import icon, illustration %}
{% from "lists/parts.html" import field_status_badge, zoned_time %}
{% block title %}{{ field.name }}{% endblock %}
{% block content %}
<nav class="job-navigation screen-only" aria-label="Field">
  <a href="/fields">{{ icon("back") }}All fields</a>
  {% if table.rows %}
  <a href="/backups?field={{ field.id }}">{{ icon("download") }}Filter, print or download</a>
  {% endif %}
</nav>
<div>
  <h1>{{ field.name }} {{ field_status_badge(field) }}</h1>
  <p class="secondary">{{ [
    units.format_area(field.area_m2),
    field.customer,
    content and content.fsa_farm_number and "FSA\u00a0farm\u00a0" ~ content.fsa_farm_number,
    content and content.fsa_tract_number and "FSA\u00a0tract\u00a0" ~ content.fsa_tract_number,
    content and content.fsa_field_number and "FSA\u00a0field\u00a0" ~ content.fsa_field_number,
    field.shape and "%.5f,\u00a0%.5f"|format(*get_shape_center(field.shape)|reverse),
  ]|select|join(" · ") }}</p>
  {% if field.status != "backed_up" %}
  <p class="secondary caption">Shown as its latest job recorded it.</p>
  {% endif %}
</div>
{% if restriction %}
{% set reentry_time = get_reentry_time(restriction.job, restriction.summary) %}
<a class="banner" href="/no-entry">
  {{ icon("alert") }}
  <span>
    <strong>No entry until {{ zoned_time(reentry_time, reentry_time|offset_minutes) }}.</strong>
    The longest interval entered, counted from the end of the work.
    {{ "Not every product has one: check the labels." if restriction.has_missing_interval }}
  </span>
</a>
{% endif %}
<div class="overview">
  {% include "lists/map.html" %}
  {% if table.rows %}
  {% include "lists/totals.html" %}
  {% else %}
  <section class="card dialog stack map-empty">
    {{ illustration("cloud") }}
    <h2>No jobs in this field yet</h2>
    <p class="secondary">A finished job appears here once it is backed up.</p>
  </section>
  {% endif %}
</div>
{% if content and content.notes %}
<section class="card">
  <h2>Notes</h2>
  <p class="multiline">{{ content.notes }}</p>
</section>
{% endif %}
{% if table.rows %}
<h2>History</h2>
{% include "lists/job_table.html" %}
{% endif %}
{% endblock %}
