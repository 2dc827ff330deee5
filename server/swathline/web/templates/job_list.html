{% extends "lists/layout.html" %}
{% from "graphics.html" import illustration %}
{% from "lists/parts.html" import restriction_banner %}
{% block title %}Jobs{% endblock %}
{% block content %}
{% if catalog.years %}
<h1 class="print-heading">Jobs</h1>
{% include "lists/filters.html" %}
{{ restriction_banner(restrictions) }}
{% if table.rows %}
<div class="overview">
  {% include "lists/map.html" %}
  {% include "lists/totals.html" %}
</div>
{% include "lists/job_table.html" %}
{% else %}
<section class="card dialog stack empty-list">
  {{ illustration("search") }}
  <h2>No jobs match</h2>
  <p class="secondary">Try other words or dates, or fewer filters.</p>
  <a class="button button-outline screen-only" href="/backups">Clear filters</a>
</section>
{% endif %}
{% else %}
<section class="card dialog stack empty-list">
  {{ illustration("cloud") }}
  <h1>No backed-up jobs yet</h1>
  <p class="secondary">In the app, sign in as <strong>{{ owner.email }}</strong>, open a finished job and tap Upload. It appears here on its own.</p>
</section>
{% endif %}
{% endblock %}
