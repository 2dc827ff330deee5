{% from "job/table.html" import row, table %}
{% set labels = ["Pass", "Started", "Duration", "Distance", "Covered"] %}
{% set excluded_count = passes|selectattr("is_excluded")|list|length %}
{% set edited_count = passes|rejectattr("is_excluded")|selectattr("has_removed_points")|list|length %}
<details class="card passes">
  <summary>
    <h2>Passes</h2>
    <span class="secondary">{{ passes|length }} recorded{{ ", %d excluded"|format(excluded_count) if excluded_count }}{{ ", %d partly removed"|format(edited_count) if edited_count }}</span>
  </summary>
  {% call table(labels) %}
  {% for pass in passes %}
  {{ row(labels, [
    "Pass " ~ loop.index ~ (", part removed" if pass.has_removed_points and not pass.is_excluded else ""),
    (pass.counted_started_at or pass.started_at)|date_time(pass.utc_offset_minutes),
    pass.duration_s|duration,
    units.format_distance(pass.distance_m),
    "Excluded" if pass.is_excluded else "–" if job.has_coverage_failed else units.format_area(pass.area_m2),
  ], is_muted=pass.is_excluded) }}
  {% endfor %}
  {% endcall %}
</details>
