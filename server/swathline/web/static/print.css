@page {
    margin: 12mm;
}
html {
    font-size: 12px;
}
body {
    background: none;
}
.site-header {
    border-bottom: 2px solid var(--primary);
    background: none;
    color: var(--primary);
}
.site-header-content {
    padding: 0 0 6px;
}
.brand {
    min-height: 0;
}
.brand img {
    width: 24px;
    height: 24px;
}
.page {
    display: block;
    padding: 0;
}
.page > * {
    margin-top: 12px;
}
.card {
    padding: 0;
}
.reentry-warning {
    background: none;
}
h2 {
    color: var(--primary);
    break-after: avoid;
}
h2 + * {
    margin-top: 2px;
}
.job-overview {
    grid-template-columns: minmax(0, 11fr) minmax(0, 9fr);
    gap: 0 16px;
}
.job-title {
    grid-column: 1 / -1;
    margin-bottom: 8px;
}
.map {
    background: none;
    color: var(--text);
}
.map-view {
    color: var(--card);
}
.legend {
    padding: 6px 0 0;
}
.metrics {
    margin: 2px 0 6px;
}
.details div {
    padding: 3px 0;
}
th,
td,
thead th {
    padding-block: 3px;
}
tr {
    break-inside: avoid;
}
table + p {
    margin-top: 4px;
    break-before: avoid;
}
.passes summary {
    min-height: 0;
}
.passes summary span {
    margin: 0;
}
.passes summary::after {
    display: none;
}
