.map {
    display: flex;
    flex-direction: column;
    overflow: hidden;
    border-radius: var(--radius);
    background: var(--overlay);
    color: var(--card);
    print-color-adjust: exact;
}
/* Never wider than the view box's ratio, since the scale bar is a percentage of this width. */
.map-view {
    position: relative;
    flex: auto;
    width: 100%;
    aspect-ratio: 1000 / 880;
    background: var(--map-ground);
}
.map-view > * {
    position: absolute;
}
.map-layers {
    width: 100%;
    height: 100%;
}
.map-layers path {
    fill-rule: evenodd;
    stroke-linejoin: round;
    vector-effect: non-scaling-stroke;
}
.layer-covered {
    fill: var(--covered);
    fill-opacity: 0.6;
    stroke: var(--covered);
}
.layer-overlap {
    fill: var(--overlap);
    fill-opacity: 0.7;
}
/* The stroke keeps a strip visible when it is narrower than a pixel. */
.layer-missed {
    fill: var(--missed);
    stroke: var(--missed);
    stroke-width: 0.75;
}
.layer-remaining {
    fill: var(--remaining);
    fill-opacity: 0.4;
}
.layer-outside {
    fill: var(--covered);
    fill-opacity: 0.22;
}
.layer-boundary {
    fill: none;
    stroke: var(--card);
    stroke-width: 2;
}
.layer-guidance {
    fill: none;
    stroke: var(--guidance);
    stroke-width: 2.5;
    stroke-linecap: round;
}
.map-scale {
    bottom: 8px;
    left: 12px;
    width: 100%;
    height: 26px;
    overflow: visible;
    fill: var(--card);
    stroke: var(--overlay);
    stroke-width: 3;
    stroke-linejoin: round;
    paint-order: stroke;
    font-size: 13px;
    font-weight: 600;
}
.map-north {
    top: 12px;
    right: 12px;
    width: 36px;
    fill: var(--card);
    font-size: 12px;
    font-weight: 600;
    text-anchor: middle;
}
.map-north circle {
    fill: var(--overlay);
}
.map-credit {
    right: 0;
    bottom: 0;
    padding: 2px 8px;
    border-top-left-radius: 8px;
    background: var(--overlay);
    font-size: 0.6875rem;
}
.map-empty {
    align-content: center;
}

.legend {
    display: flex;
    flex-wrap: wrap;
    justify-content: center;
    gap: 4px clamp(12px, 3vw, 32px);
    padding: 12px 8px;
    font-size: 0.8125rem;
    font-weight: 500;
}
.legend span {
    display: flex;
    align-items: center;
    gap: 6px;
}
.legend span::before {
    content: '';
    width: 12px;
    height: 12px;
    border-radius: 4px;
    background: var(--swatch);
    box-shadow: 0 0 0 1px var(--input-border);
}
.legend-covered {
    --swatch: var(--covered);
}
.legend-overlap {
    --swatch: var(--overlap);
}
.legend-missed {
    --swatch: var(--missed);
}
.legend-remaining {
    --swatch: var(--remaining);
}
.legend-outside {
    --swatch: color-mix(in srgb, var(--covered) 22%, transparent);
}
.legend-guidance {
    --swatch: var(--guidance);
}
.legend .legend-guidance::before {
    height: 3px;
}
