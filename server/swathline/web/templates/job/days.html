{% from "job/table.html" import row, table %}
{% set labels = ["Day", "Time", "Duration"] + (["Area entered"] if job.entered_work else ["Covered", "Overlap"]) %}
<section class="card">
  <h2>Days worked</h2>
  {% call table(labels) %}
  {% for day in summary.days %}
  {% set offset = day.utc_offset_minutes %}
  {% set is_overnight = day.ended_at|date(offset) != day.started_at|date(offset) %}
  {{ row(labels, [
    day.started_at|date(offset),
    day.started_at|time(offset) ~ " to " ~ (day.ended_at|date_time(offset) if is_overnight else day.ended_at|time(offset)),
    day.duration_s|duration,
    "–" if job.has_coverage_failed else units.format_area(day.area_m2),
    "–" if job.has_coverage_failed else units.format_area(day.overlap_m2),
  ][:labels|length]) }}
  {% endfor %}
  {% endcall %}
  <p class="secondary caption">Times are local to the field ({{ summary.days|map(attribute="utc_offset_minutes")|unique|map("utc_offset")|join(", then ") }}).</p>
</section>
