.overview {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
}
.farm-map .map-view {
    aspect-ratio: 720 / 480;
}
.farm-map .legend {
    padding-block: 8px;
}
.farm-map .legend small {
    font-size: inherit;
    font-weight: 400;
}
.feature-field {
    --swatch: var(--covered);
}
.feature-job {
    --swatch: var(--card);
}
.feature-restricted {
    --swatch: var(--remaining);
}
.map-layers a {
    fill: var(--swatch);
    fill-opacity: 0.6;
    stroke: var(--card);
    stroke-width: 1.5;
}
.map-layers a.feature-job {
    fill-opacity: 0.4;
    stroke-dasharray: 5 3;
}
.map-layers a.feature-restricted {
    fill-opacity: 0.85;
    stroke-width: 3;
}
.map-layers a:hover,
.map-layers circle {
    fill-opacity: 1;
}
.map-layers circle {
    stroke-width: 1;
    stroke-dasharray: none;
}
.farm-map text {
    fill: var(--card);
    stroke: var(--text);
    stroke-width: 0.25em;
    stroke-linejoin: round;
    paint-order: stroke;
    font-size: 21px;
    font-weight: 600;
    text-anchor: middle;
    dominant-baseline: central;
    pointer-events: none;
}

.selection-totals {
    display: flex;
    flex-direction: column;
    gap: 4px;
    padding-block: 16px 12px;
}
.selection-totals h2 {
    margin-top: 12px;
}
.headline-figures {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 8px 16px;
}
.headline-figures div {
    display: flex;
    flex-direction: column-reverse;
}
.headline-figures .figure {
    font-size: 1.75rem;
}
.product-totals {
    max-height: 340px;
    margin-top: 0;
    overflow-y: auto;
    /* A shadow at the bottom, which the end of the list covers, shows that there is more. */
    background: linear-gradient(transparent, var(--card) 40%) bottom / 100% 40px
            no-repeat local,
        linear-gradient(transparent, rgb(5 9 22 / 14%)) bottom / 100% 14px
            no-repeat;
}
.product-totals dl > div {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    min-height: 48px;
    padding-block: 6px;
    border-top: 1px solid var(--hairline);
    line-height: 1.25;
}
.product-totals dd {
    flex: none;
    max-width: 60%;
    text-align: right;
}
.product-totals :is(strong, span) {
    display: block;
}
.product-totals strong {
    font-size: 1.125rem;
}

.note-warning {
    padding: 4px 8px;
    border-radius: 8px;
    background: var(--warning-tint);
    color: var(--warning-text);
    font-weight: 500;
}
.banner {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 0 12px;
    min-height: var(--control-height);
    padding: 8px 16px;
    border-radius: var(--radius);
    background: var(--warning-tint);
    color: var(--warning-text);
    font-size: 0.875rem;
}
.banner > span {
    flex: 1 1 200px;
}
.banner strong {
    color: inherit;
}
.banner > strong {
    margin-left: calc(1.3em + 12px);
    text-decoration: underline;
}

@media print, (width >= 640px) {
    .farm-map .map-view {
        aspect-ratio: 720 / 340;
    }
    .farm-map text {
        font-size: 13px;
    }
}
@media print, (width >= 900px) {
    .overview:not(.overview-wide) {
        grid-template-columns: minmax(0, 3fr);
        grid-auto-columns: minmax(0, 2fr);
        grid-auto-flow: column;
    }
    .overview :is(.map, .map-empty) {
        grid-area: auto;
    }
    .overview-wide .farm-map .map-view {
        aspect-ratio: 900 / 340;
    }
}
@media screen and (width >= 900px) {
    .overview-wide .farm-map text {
        font-size: 10px;
    }
    .map + .selection-totals .product-totals {
        flex: auto;
        max-height: 310px;
    }
}
