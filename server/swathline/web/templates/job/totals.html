{% macro metric(label, quantity) %}
<div>
  <dt class="secondary caption">{{ label }}</dt>
  <dd class="figure">{{ quantity.value }}<small>{{ quantity.unit }}</small></dd>
</div>
{% endmacro %}
{% set area = units.format_area(job.area_m2) %}
<section class="card totals" aria-label="Totals">
  {% if job.has_coverage_failed %}
  <p><strong>The area could not be calculated.</strong> The drive is saved. Open this job in the app and tap Calculate again.</p>
  {% else %}
  <p class="total-area">
    <span class="figure">{{ area.value }}<small>{{ units.name }}</small></span>
    <span class="badge">{{ other_units.format_area(job.area_m2) }}</span>
  </p>
  {% if job.field %}
  <dl class="metrics">
    {{ metric("Field area", units.format_area(job.field.area_m2)) }}
    {{ metric("Covered", {"value": covered_percent, "unit": "%"}) }}
    {{ metric("Left", units.format_area([0, job.field.area_m2 - job.area_m2]|max)) }}
    {{ metric("Outside", units.format_area(job.outside_m2)) }}
  </dl>
  {% endif %}
  {% endif %}
  <dl class="metrics">
    {% if not job.has_coverage_failed %}
    {{ metric("Overlap", units.format_area(job.overlap_m2)) }}
    {{ metric("Missed", units.format_area(job.missed_m2)) }}
    {% endif %}
    {{ metric("Distance", units.format_distance(job.distance_m)) }}
    {{ metric("Duration", job.duration_s|duration) }}
  </dl>
</section>
