{% extends "owner_layout.html" %}
{% from "graphics.html" import icon, illustration %}
{% block title %}Backed-up jobs{% endblock %}
{% block head %}
{{ super() }}
<link rel="stylesheet" href="/static/job_list.css">
{% endblock %}
{% block content %}
{% if rows %}
<div>
  <h1>Backed-up jobs</h1>
  <p class="secondary">Signed in as {{ owner.email }}</p>
</div>
<ul class="job-list">
  {% for job, summary, stored_job in rows %}
  {% set units = UNIT_SYSTEMS[job.width_unit] %}
  {% set area = units.format_area(job.area_m2) %}
  <li>
    <a class="card job-row" href="/backups/{{ job.id }}">
      <svg class="thumbnail" viewBox="-66 -66 132 132" aria-hidden="true"><path d="{{ stored_job.thumbnail_path }}"/></svg>
      <span class="job-row-text">
        <strong>{{ job.name }}</strong>
        <span class="secondary caption">{{ job.implement_type|capitalize }} · {{ format_work_dates(job, summary) }}</span>
        {% if stored_job.share_token %}
        <span class="badge">{{ icon("link") }}Shared</span>
        {% endif %}
      </span>
      {% if job.has_coverage_failed %}
      <span class="secondary caption">Area not calculated</span>
      {% else %}
      <span class="figure">{{ area.value }}<small>{{ area.unit }}</small></span>
      {% endif %}
    </a>
  </li>
  {% endfor %}
</ul>
{% elif not cursor %}
<section class="card dialog stack empty-list">
  {{ illustration("cloud") }}
  <h1>No backed-up jobs yet</h1>
  <p class="secondary">In the app, sign in as <strong>{{ owner.email }}</strong>, open a finished job and tap Upload. It appears here on its own.</p>
</section>
{% endif %}
{% if cursor or next_cursor %}
<nav class="actions screen-only" aria-label="Pages">
  {% if cursor %}
  <a class="button button-outline" href="/backups">Newest jobs</a>
  {% endif %}
  {% if next_cursor %}
  <a class="button button-outline" href="/backups?cursor={{ next_cursor }}">Older jobs</a>
  {% endif %}
</nav>
{% endif %}
{% endblock %}
