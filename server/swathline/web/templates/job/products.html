{% from "job/table.html" import row, table %}
{% set labels = ["Product", "Rate", "Total (calculated)", "Registration no.", "Active ingredient", "Re-entry interval"] %}
<section class="card">
  <h2>Products</h2>
  {% call table(labels) %}
  {% for product in job.products %}
  {% set total = summary.product_totals[loop.index0] %}
  {{ row(labels, [
    product.name or "Product " ~ loop.index,
    product.rate and product.rate|rate(product.rate_unit),
    total and total|total,
    product.registration_number,
    product.active_ingredient,
    product.reentry_hours is not none and product.reentry_hours|number ~ " h",
  ]) }}
  {% endfor %}
  {% endcall %}
  <p class="secondary caption">Totals are calculated from each rate and the applied area of {{ units.format_area(job.area_m2 + job.overlap_m2) }} (covered plus overlap).</p>
</section>
