{% set reentry_time = get_reentry_time(job, summary) %}
{% set offset = reentry_time|offset_minutes %}
{% set has_missing_interval = job.products|selectattr("reentry_hours", "none")|list %}
<section class="card reentry{{ " reentry-warning" if has_missing_interval }}">
  <h2>Re-entry</h2>
  <p><strong>Allowed from {{ reentry_time|date_time(offset) }} ({{ offset|utc_offset }})</strong></p>
  <p>
    The longest interval entered, counted from the {{ "end of the work" if job.entered_work else "last pass" }}.
    {% if has_missing_interval %}
    <strong>Not every product has one: check the labels.</strong>
    {% endif %}
  </p>
</section>
