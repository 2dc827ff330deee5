{% from "graphics.html" import icon %}
<div class="job-overview{{ " job-entered" if job.entered_work }}">
  <div class="job-title">
    <h1>{{ job.name }}</h1>
    <p class="secondary">{{ job.implement_type|capitalize }} · {{ format_work_dates(job, summary) }}{{ " · " ~ job.crop if job.crop }}</p>
  </div>
  {% if job.entered_work %}
  {% include "job/entered.html" %}
  {% else %}
  {% include "job/map.html" %}
  {% include "job/totals.html" %}
  {% endif %}
  <div class="actions screen-only">
    {% if not job.entered_work %}
    <a class="button button-outline" href="{{ page_path }}/coverage.geojson" aria-label="Download GeoJSON">{{ icon("download") }}GeoJSON</a>
    {% endif %}
    <button class="button" type="button" data-print>{{ icon("print") }}Print</button>
  </div>
  {% include "job/details.html" %}
</div>
{% if summary.reentry_at %}
{% include "job/reentry.html" %}
{% endif %}
{% if job.products %}
{% include "job/products.html" %}
{% endif %}
{% include "job/loads.html" %}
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
{% if not job.entered_work %}
<footer class="secondary caption">Coverage is a record of the drive, not a survey. Device GPS can be off by several meters.</footer>
{% endif %}
