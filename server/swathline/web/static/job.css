.job-navigation {
    display: flex;
    justify-content: space-between;
    margin: -24px 0 -20px;
    font-weight: 500;
}
.job-navigation a {
    display: flex;
    align-items: center;
    gap: 4px;
    min-height: var(--target);
}
.job-navigation a:hover {
    text-decoration: underline;
}

.job-overview {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
}
.total-area {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    gap: 4px 12px;
}
.total-area .figure {
    font-size: 2.5rem;
    white-space: normal;
}
.total-area small {
    margin-left: 8px;
    font-size: 1rem;
}
.metrics {
    display: flex;
    flex-wrap: wrap;
    gap: 12px 8px;
    margin-top: 12px;
}
.metrics div {
    flex: 1;
    white-space: nowrap;
    display: flex;
    flex-direction: column-reverse;
}

.details {
    padding-block: 4px;
}
.details div {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    padding: 12px 0;
}
.details div + div {
    border-top: 1px solid var(--hairline);
}
.details dt {
    flex: none;
}
.details dd {
    font-weight: 500;
    text-align: right;
    text-wrap: pretty;
}

.reentry-warning {
    background: var(--warning-tint);
}

h2 + * {
    margin-top: 8px;
}
table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
    text-align: left;
}
th,
td {
    padding: 12px 12px 12px 0;
    vertical-align: top;
}
th {
    font-weight: 600;
}
thead th {
    padding-block: 4px 8px;
    color: var(--secondary-text);
    font-size: 0.8125rem;
    font-weight: 400;
}
tbody tr {
    border-top: 1px solid var(--hairline);
}
tbody tr:last-child > * {
    padding-bottom: 0;
}
td:empty::after {
    content: '–';
    color: var(--secondary-text);
}
table + p {
    margin-top: 12px;
}

.passes {
    padding-block: 0;
}
.passes[open] {
    padding-bottom: var(--gutter);
}
.passes summary {
    display: flex;
    align-items: center;
    gap: 16px;
    min-height: var(--target);
    cursor: pointer;
}
.passes summary h2 {
    flex: none;
}
.passes summary span {
    margin: 0 0 0 auto;
    text-align: right;
}
.passes summary::after {
    content: '';
    flex: none;
    width: 10px;
    height: 10px;
    border: solid var(--primary);
    border-width: 0 2px 2px 0;
    rotate: 45deg;
    translate: -2px -3px;
}
.passes[open] summary::after {
    rotate: 225deg;
    translate: -2px 3px;
}

@media print, (width >= 900px) {
    .job-overview {
        grid-template:
            'title actions' auto 'map totals' auto 'map details' 1fr / minmax(
                0,
                3fr
            )
            minmax(0, 2fr);
    }
    .job-entered {
        grid-template-areas: 'title actions' 'totals details' 'totals details';
    }
    .job-overview .actions {
        grid-area: actions;
        align-self: end;
    }
    .job-title {
        grid-area: title;
    }
    .map,
    .map-empty {
        grid-area: map;
    }
    .totals {
        grid-area: totals;
    }
    .details {
        grid-area: details;
    }
    thead th:first-child {
        width: 22%;
    }
}

@media screen and (width < 720px) {
    thead {
        position: absolute;
        clip-path: inset(50%);
        width: 1px;
        height: 1px;
        overflow: hidden;
    }
    tbody tr {
        display: grid;
        grid-template-columns: 1fr 1fr;
        gap: 8px 12px;
        padding: 12px 0;
    }
    tbody tr:first-child {
        padding-top: 0;
        border-top: 0;
    }
    tbody tr:last-child {
        padding-bottom: 0;
    }
    tbody :is(th, td) {
        padding: 0;
    }
    tbody th {
        grid-column: 1 / -1;
    }
    td::before {
        content: attr(data-label);
        display: block;
        color: var(--secondary-text);
        font-size: 0.8125rem;
    }
    td:empty {
        display: none;
    }
}
