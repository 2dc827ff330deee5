{% from "job/table.html" import row, table %}
{% set labels = ["Pass", "Started", "Duration", "Distance", "Covered"] %}
{% set excluded_count = passes|selectattr("is_excluded")|list|length %}
{% set trimmed_count = passes|rejectattr("is_excluded")|rejectattr("trim_index", "none")|list|length %}
<details class="card passes">
  <summary>
    <h2>Passes</h2>
    <span class="secondary">{{ passes|length }} recorded{{ ", %d excluded"|format(excluded_count) if excluded_count }}{{ ", %d trimmed"|format(trimmed_count) if trimmed_count }}</span>
  </summary>
  {% call table(labels) %}
  {% for pass in passes %}
  {{ row(labels, [
    "Pass " ~ loop.index ~ (", end trimmed" if pass.trim_index is not none and not pass.is_excluded else ""),
    pass.started_at|date_time(pass.utc_offset_minutes),
    pass.duration_s|duration,
    units.format_distance(pass.distance_m),
    "Excluded" if pass.is_excluded else "–" if job.has_coverage_failed else units.format_area(pass.area_m2),
  ], is_muted=pass.is_excluded) }}
  {% endfor %}
  {% endcall %}
</details>
