{% macro row(label, value) %}
{% if value %}
<div><dt class="secondary">{{ label }}</dt><dd class="multiline">{{ value }}</dd></div>
{% endif %}
{% endmacro %}
<section class="card details" aria-label="Details">
  <dl>
    {% if job.field %}
    {{ row("Field", job.field.name) }}
    {{ row("FSA farm", job.field.fsa_farm_number) }}
    {{ row("FSA tract", job.field.fsa_tract_number) }}
    {{ row("FSA field", job.field.fsa_field_number) }}
    {% endif %}
    {{ row("Implement", (job.implement.name ~ " · " if job.implement and job.implement.name else "") ~ job.implement_type|capitalize ~ " · " ~ units.length.format_value(job.width_m, 3)) }}
    {{ row("Automatic shut-off", job.has_auto_shutoff and not job.entered_work and "Used: counted as off over covered ground") }}
    {{ row("Crop", job.crop) }}
    {{ row("Target pest", job.target_pest) }}
    {{ row("Spray volume", job.spray_volume and job.spray_volume|rate(job.spray_volume_unit)) }}
    {{ row("Customer", job.customer) }}
    {{ row("Operator", job.operator) }}
    {{ row("License number", job.license_number) }}
    {{ row("Location", map and "%.5f, %.5f"|format(map.viewport.center_lat, map.viewport.center_lon)) }}
  </dl>
</section>
