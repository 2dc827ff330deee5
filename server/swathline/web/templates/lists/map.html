{% set KIND_LABELS = {"field": "Field", "job": "Job without a field", "restricted": "No entry"} %}
{% if map %}
<figure class="map farm-map">
  <div class="map-view">
    {# The links repeat those of the list below, so they are no tab stops. #}
    <svg class="map-layers" viewBox="{{ map.view_box }}" aria-hidden="true">
      {% for tile in map.tiles %}
      <image href="{{ tile.url }}" x="{{ tile.x|round(1) }}" y="{{ tile.y|round(1) }}" width="{{ (tile.size + 1)|round(1) }}" height="{{ (tile.size + 1)|round(1) }}"/>
      {% endfor %}
      {# The filter buffers the loop; otherwise each fragment passes through every enclosing template. #}
      {# Escaping every value would triple the time; only the name is a user's text. #}
      {% filter trim %}
      {% autoescape false %}
      {% for item in map.features %}
      {% set feature = item.feature %}
      <a class="feature-{{ feature.kind }}" href="{{ feature.url }}" tabindex="-1"><title>{{ feature.name|escape }}</title>
        {%- if item.is_below_minimum_size %}<circle cx="{{ item.x }}" cy="{{ item.y }}" r="4"/>
        {%- else %}<path transform="translate({{ item.x }} {{ item.y }}) scale({{ item.scale }})" d="{{ feature.shape["path"] }}"/>{% endif -%}
      </a>
      {% endfor %}
      {% endautoescape %}
      {% endfilter %}
      {% for label in map.labels %}
      <text x="{{ label.x }}" y="{{ label.y }}">{{ label.text }}</text>
      {% endfor %}
    </svg>
    <span class="map-credit">Imagery: USGS, USDA</span>
  </div>
  <figcaption class="legend">
    {% for kind, label in KIND_LABELS.items() if kind in map.kinds %}
    <span class="feature-{{ kind }}">{{ label }}{{ " (the latest %d)"|format(mapped_job_limit) if kind == "job" and mapped_job_limit }}</span>
    {% endfor %}
    {% if map.labels|length < map.features|length %}
    <small class="screen-only">Point at or tap a shape for its name</small>
    {% endif %}
  </figcaption>
</figure>
{% endif %}
