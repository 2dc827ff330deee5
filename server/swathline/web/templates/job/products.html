{% from "job/table.html" import row, table %}
{% set amount_labels = ["Actual rate", "Total used", "Total (calculated)"] if summary.usage else ["Total (calculated)"] %}
{% set labels = ["Product", "Rate"] + amount_labels + ["Registration no.", "Active ingredient", "Re-entry interval"] %}
<section class="card">
  <h2>Products</h2>
  {% call table(labels) %}
  {% for product in job.products %}
  {% set total = summary.product_totals[loop.index0] %}
  {% set usage = summary.usage and summary.usage.products[loop.index0] %}
  {% if usage %}
  {% set amounts = [usage.actual_rate|tank_amount(product.rate_unit), total and total|total, usage.calculated|total] %}
  {% else %}
  {% set amounts = ([none, none] if summary.usage else []) + [total and total|total] %}
  {% endif %}
  {{ row(labels, [
    product.name or "Product " ~ loop.index,
    product.rate and product.rate|rate(product.rate_unit),
  ] + amounts + [
    product.registration_number,
    product.active_ingredient,
    product.reentry_hours is not none and product.reentry_hours|number ~ " h",
  ]) }}
  {% endfor %}
  {% endcall %}
  <p class="secondary caption">{{ "Calculated totals come" if summary.usage else "Totals are calculated" }} from each rate and the applied area of {{ units.format_area(job.area_m2 + job.overlap_m2) }} ({{ "entered by hand" if job.entered_work else "covered plus overlap" }}).</p>
</section>
