{% set area = units.format_area(job.area_m2) %}
<section class="card totals" aria-label="Totals">
  <p class="total-area">
    <span class="figure">{{ area.value }}<small>{{ units.name }}</small></span>
    <span class="badge">{{ other_units.format_area(job.area_m2) }}</span>
  </p>
  <p><strong>Entered by hand, not measured.</strong> No drive was recorded, so there is no map, overlap or distance.</p>
  {% if job.field %}
  <p class="secondary">The whole field is {{ units.format_area(job.field.area_m2) }}.</p>
  {% endif %}
</section>
