.overview {
    break-inside: avoid;
}
.overview .map {
    align-self: start;
}
.list-card,
.selection-totals {
    padding: 0;
}
.product-totals {
    max-height: none;
    background: none;
}
.product-totals dl > div {
    min-height: 0;
    padding-block: 2px;
    break-inside: avoid;
}
.list-table thead a {
    min-height: 24px;
}
.list-table tbody tr:nth-child(n) > * {
    padding-block: 3px;
}
.list-table a {
    color: inherit;
}
.thumbnail {
    display: none;
}
.badge,
.banner,
.note-warning {
    border: 1px solid;
}
.empty-list {
    margin-inline: auto;
}
