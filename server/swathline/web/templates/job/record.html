{% from "graphics.html" import icon %}
{% set started_at = summary.days[0].started_at if summary.days else job.created_at %}
<div class="job-overview">
  <div class="job-title">
    <h1>{{ job.name }}</h1>
    <p class="secondary">{{ job.implement_type|capitalize }} · {{ started_at|date(job.utc_offset_minutes) }}{{ " · " ~ job.crop if job.crop }}</p>
  </div>
  {% include "job/map.html" %}
  {% include "job/totals.html" %}
  <div class="actions screen-only">
    <a class="button button-outline" href="{{ page_path }}/coverage.geojson" aria-label="Download GeoJSON">{{ icon("download") }}GeoJSON</a>
    <button class="button" type="button" data-print>{{ icon("print") }}Print</button>
  </div>
  {% include "job/details.html" %}
</div>
{% if job.products %}
{% include "job/products.html" %}
{% endif %}
{% if job.weather_readings %}
{% include "job/weather.html" %}
{% endif %}
{% if summary.days %}
{% include "job/days.html" %}
{% endif %}
{% if passes %}
{% include "job/passes.html" %}
{% endif %}
{% if job.notes %}
<section class="card">
  <h2>Notes</h2>
  <p class="multiline">{{ job.notes }}</p>
</section>
{% endif %}
<footer class="secondary caption">Coverage is a record of the drive, not a survey. Device GPS can be off by several meters.</footer>
