{% extends "lists/layout.html" %}
{% from "graphics.html" import icon, illustration %}
{% from "lists/parts.html" import count, entered_badge, field_status_badge, no_entry_badge, restriction_banner, search_input, thumbnail %}
{% block title %}Fields{% endblock %}
{% block content %}
{% if has_fields %}
<h1 class="print-heading">Fields</h1>
<form class="toolbar toolbar-short screen-only" action="/fields" role="search" data-toolbar>
  {{ search_input(search, "Search fields") }}
  <button class="button" type="button" data-print>{{ icon("print") }}Print</button>
</form>
{% endif %}
{{ restriction_banner(restrictions) }}
{% if fields %}
<div class="overview overview-wide">{% include "lists/map.html" %}</div>
<p class="secondary">{{ count(fields|length, "field") }} · {{ units.format_area(fields|sum(attribute="area_m2")) }}{{ " · “%s”"|format(search) if search }}</p>
{% for group in field_groups %}
<section class="card list-card">
  {% if group[0].customer or field_groups|length > 1 %}
  <h2>{{ group[0].customer or "No customer" }}</h2>
  {% endif %}
  <table class="list-table field-table">
    <thead>
      <tr>
        <th scope="col" class="column-job">Field</th>
        <th scope="col">Last work</th>
        <th scope="col" class="column-count">Jobs</th>
        <th scope="col" class="column-area">{{ units.name|capitalize }}</th>
      </tr>
    </thead>
    <tbody>
      {% for field in group %}
      {% set activity = activity_by_field.get(field.id) %}
      {% set restriction = restrictions_by_field.get(field.id) %}
      {% set area = units.format_area(field.area_m2) %}
      <tr>
        <th scope="row" class="column-job">
          <a href="/fields/{{ field.id }}">
            {{ thumbnail(field.shape and field.shape.path) }}
            <span class="clamped">{{ field.name }}</span>
          </a>
          {{ no_entry_badge(restriction.job, restriction.summary) if restriction }}
          {{ field_status_badge(field) }}
        </th>
        <td data-label="Last work">{% if activity %}{{ activity.implement_type|capitalize }} · {{ activity.last_date|calendar_date }} {{ entered_badge() if activity.is_entered }}{% endif %}</td>
        <td class="column-count" data-label="Jobs">{{ activity.job_count|number if activity }}</td>
        <td class="column-area"><strong>{{ area.value }}<span class="cell-unit"> {{ area.unit }}</span></strong></td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
</section>
{% endfor %}
{% elif has_fields %}
<section class="card dialog stack empty-list">
  {{ illustration("search") }}
  <h2>No fields match</h2>
  <p class="secondary">Try another part of the field’s or the customer’s name.</p>
  <a class="button button-outline screen-only" href="/fields">Show all fields</a>
</section>
{% else %}
<section class="card dialog stack empty-list">
  {{ illustration("cloud") }}
  <h1>No backed-up fields yet</h1>
  <p class="secondary">Add a field in the app, and turn on Auto backup in Settings. It appears here on its own.</p>
</section>
{% endif %}
{% endblock %}
