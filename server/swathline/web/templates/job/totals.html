{% macro metric(label, quantity) %}
<div>
  <dt class="secondary caption">{{ label }}</dt>
  <dd class="figure">{{ quantity.value }}<small>{{ quantity.unit }}</small></dd>
</div>
{% endmacro %}
{% set area = units.format_area(job.area_m2) %}
<section class="card totals" aria-label="Totals">
  <p class="total-area">
    <span class="figure">{{ area.value }}<small>{{ "acres" if job.width_unit == "ft" else "hectares" }}</small></span>
    <span class="badge">{{ other_units.format_area(job.area_m2) }}</span>
  </p>
  <dl class="metrics">
    {{ metric("Overlap", units.format_area(job.overlap_m2)) }}
    {{ metric("Missed", units.format_area(job.missed_m2)) }}
    {{ metric("Distance", units.format_distance(job.distance_m)) }}
    {{ metric("Duration", job.duration_s|duration) }}
  </dl>
</section>
