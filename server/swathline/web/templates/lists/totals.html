{% from "lists/parts.html" import count %}
{% set totals = table.totals %}
<section class="card selection-totals" aria-label="Totals">
  <dl class="headline-figures">
    <div>
      <dt class="secondary caption">{{ units.name }} covered</dt>
      <dd class="figure">{{ "–" if totals.uncalculated_count == totals.job_count else units.format_area(totals.area_m2).value }}</dd>
    </div>
    <div>
      <dt class="secondary caption">job{{ "s" if totals.job_count != 1 }}</dt>
      <dd class="figure">{{ totals.job_count|number }}</dd>
    </div>
    {% if field is undefined %}
    <div>
      <dt class="secondary caption">field{{ "s" if totals.field_count != 1 }}</dt>
      <dd class="figure">{{ totals.field_count|number }}</dd>
    </div>
    {% endif %}
  </dl>
  {% if totals.uncalculated_count %}
  <p class="caption note-warning">Not included: {{ count(totals.uncalculated_count, "job") }} whose area could not be calculated.</p>
  {% endif %}
  {% if totals.entered_count %}
  <p class="secondary caption">Includes {{ count(totals.entered_count, "job") }} entered by hand, not measured.</p>
  {% endif %}
  {% if totals.partial_count %}
  <p class="secondary caption">Of {{ count(totals.partial_count, "job") }}, only the days within these dates count.</p>
  {% endif %}
  <h2 id="product-totals">Product used</h2>
  {% if table.products %}
  <div class="product-totals" role="group" aria-labelledby="product-totals" tabindex="0">
    <dl>
      {% for product in table.products %}
      <div>
        <dt>
          {{ catalog.products_by_key.get(product.key, "Unnamed product") }}
          {% if product.unknown_count %}
          <span class="secondary caption">{{ count(product.unknown_count, "job") }} without an amount</span>
          {% endif %}
        </dt>
        <dd>
          {% for total in product.totals %}
          {% set converted_total = convert_foreign_total(total, units.name) %}
          {% set main_total = converted_total or total %}
          {% set larger_amount = main_total|larger_amount %}
          <strong>{{ larger_amount or main_total|amount }}</strong>
          {% if larger_amount or converted_total %}
          <span class="secondary caption">{{ total|amount }}</span>
          {% endif %}
          {% else %}
          <span class="secondary">–</span>
          {% endfor %}
        </dd>
      </div>
      {% endfor %}
    </dl>
  </div>
  <p class="secondary caption">Calculated from the rate, unless the amount used was entered.</p>
  {% else %}
  <p class="secondary">No product is recorded.</p>
  {% endif %}
</section>
