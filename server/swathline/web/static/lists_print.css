@page {
    @bottom-right {
        content: 'Page ' counter(page) ' of ' counter(pages);
        font: 9px Poppins, sans-serif;
    }
}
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
/* Paper is too narrow for the screen's fixed columns. */
.job-table {
    table-layout: auto;
    overflow-wrap: break-word;
}
.job-table thead tr > th:nth-child(n),
.job-table tbody tr > :nth-child(n) {
    width: auto;
}
.job-table .clamped {
    display: inline-block;
    max-width: 130px;
}
.job-table td.column-date {
    min-width: 82px;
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
