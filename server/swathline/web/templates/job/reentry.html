{% set work_offset = summary.days[-1].utc_offset_minutes if summary.days else job.utc_offset_minutes %}
{% set offset = work_offset if summary.reentry_utc_offset_minutes is none else summary.reentry_utc_offset_minutes %}
{% set has_missing_interval = job.products|selectattr("reentry_hours", "none")|list %}
<section class="card reentry{{ " reentry-warning" if has_missing_interval }}">
  <h2>Re-entry</h2>
  <p><strong>Allowed from {{ summary.reentry_at|date_time(offset) }} ({{ offset|utc_offset }})</strong></p>
  <p>
    The longest interval entered, counted from the {{ "end of the work" if job.entered_work else "last pass" }}.
    {% if has_missing_interval %}
    <strong>Not every product has one: check the labels.</strong>
    {% endif %}
  </p>
</section>
