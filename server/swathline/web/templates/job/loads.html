{% from "job/table.html" import row, table %}
{% if summary.usage %}
{% set usage = summary.usage %}
{% set labels = ["Contents", "Used", "Calculated", "Actual rate"] %}
<section class="card">
  <h2>Amount used</h2>
  {% call table(labels) %}
  {{ row(labels, [
    "Spray mix" if job.usage and job.usage.is_spray_mix else "Product",
    usage.used.amount|tank_amount(usage.used.unit),
    usage.calculated.amount|tank_amount(usage.calculated.unit),
    usage.actual_rate.rate|tank_amount(usage.actual_rate.rate_unit),
  ]) }}
  {% endcall %}
  {% if usage.loaded and usage.left %}
  <p class="secondary caption">{{ usage.loaded.amount|tank_amount(usage.loaded.unit) }} loaded, less {{ usage.left.amount|tank_amount(usage.left.unit) }} left over.</p>
  {% else %}
  <p class="secondary caption">The amount used was entered by the operator.</p>
  {% endif %}
</section>
{% endif %}
{% if job.loads %}
{% set labels = ["Load", "Time", "Amount added"] %}
{% set titles = {"opening": "At the start", "adjustment": "Level corrected"} %}
{% set numbering = namespace(load_count=0) %}
<section class="card">
  <h2>Loads</h2>
  {% call table(labels) %}
  {% for load in job.loads %}
  {% set numbering.load_count = numbering.load_count + (load.kind == "load") %}
  {{ row(labels, [
    titles.get(load.kind, "Load " ~ numbering.load_count),
    load.loaded_at|date_time(load.utc_offset_minutes),
    "Not logged" if load.amount is none else load.amount|tank_amount(load.unit),
  ]) }}
  {% endfor %}
  {% endcall %}
</section>
{% endif %}
