{% from "graphics.html" import illustration %}
{% if map %}
<figure class="map">
  <div class="map-view">
    <svg class="map-layers" viewBox="{{ map.view_box }}" role="img" aria-label="Map of the covered ground, overlap and missed strips">
      {% for tile in map.tiles %}
      {# One unit of overlap hides the seams between tiles. #}
      <image href="{{ tile.url }}" x="{{ tile.x|round(1) }}" y="{{ tile.y|round(1) }}" width="{{ (tile.size + 1)|round(1) }}" height="{{ (tile.size + 1)|round(1) }}"/>
      {% endfor %}
      {% for layer, path in map.paths_by_layer.items() if path %}
      <path class="layer-{{ layer }}" d="{{ path }}"/>
      {% endfor %}
      {% if map.guidance %}
      <path class="layer-guidance" d="{{ map.guidance.path }}"/>
      {% endif %}
    </svg>
    <svg class="map-scale" role="img" aria-label="Scale: {{ map.scale_bar.length }}">
      <text y="12">{{ map.scale_bar.length }}</text>
      <rect y="18" width="{{ map.scale_bar.width_percent|round(2) }}%" height="5"/>
    </svg>
    <svg class="map-north" viewBox="0 0 36 36" role="img" aria-label="North is up">
      <circle cx="18" cy="18" r="18"/>
      <path d="M18 5l5 10-5-2.5-5 2.5z"/>
      <text x="18" y="29">N</text>
    </svg>
    <span class="map-credit">Imagery: USGS, USDA</span>
  </div>
  <figcaption class="legend">
    <span class="legend-covered">Covered</span>
    <span class="legend-overlap">Overlap</span>
    <span class="legend-missed">Missed</span>
    {% if map.paths_by_layer.remaining %}
    <span class="legend-remaining">Left</span>
    {% endif %}
    {% if map.paths_by_layer.outside %}
    <span class="legend-outside">Outside</span>
    {% endif %}
    {% if map.guidance %}
    <span class="legend-guidance">{{ map.guidance.label }}</span>
    {% endif %}
  </figcaption>
</figure>
{% else %}
<section class="card dialog stack map-empty">
  {{ illustration("alert") }}
  <p class="secondary">{{ "The map could not be drawn." if job.has_coverage_failed else "This job has no covered ground to show." }}</p>
</section>
{% endif %}
