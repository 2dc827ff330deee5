.empty-list {
    width: 100%;
    max-width: 452px;
    margin: clamp(0px, 4vw - 16px, 56px) auto 0;
}
.dialog h2 {
    color: var(--text);
    font-size: 1.5rem;
    letter-spacing: 0;
    text-transform: none;
}
.dialog h2 + *,
h2 + .list-card {
    margin-top: 0;
}
.badge-warning {
    border-radius: var(--radius);
    background: var(--warning-tint);
    color: var(--warning-text);
}
.badge-neutral {
    background: var(--hairline);
    color: var(--text);
    vertical-align: middle;
}
.thumbnail {
    flex: none;
    width: 36px;
    height: 36px;
    border-radius: 8px;
    background: var(--primary-tint);
    fill: var(--primary);
    fill-opacity: 0.55;
    fill-rule: evenodd;
    stroke: var(--primary);
    stroke-width: 2;
    stroke-linejoin: round;
}

.thumbnail-absent {
    fill: none;
    stroke-width: 5;
    stroke-dasharray: 14 12;
}

.list-card {
    padding: 4px 16px;
    scroll-margin-top: 16px;
}
.list-card h2 {
    margin-top: 12px;
}
.list-table {
    margin-top: 0;
    font-size: 0.875rem;
    line-height: 1.35;
}
.list-table a:hover {
    text-decoration: underline;
}
.list-table td a {
    font-weight: 500;
}
.list-table thead a {
    display: inline-flex;
    align-items: center;
    gap: 2px;
    min-height: var(--control-height);
    color: inherit;
}
.list-table [aria-sort] a {
    color: var(--text);
    font-weight: 600;
}
.list-table [aria-sort='ascending'] .icon {
    rotate: 180deg;
}
.list-table tbody th > a {
    display: flex;
    align-items: center;
    gap: 10px;
}
.list-table .badge {
    padding-inline: 8px;
    font-size: 0.75rem;
}
.list-table th .badge {
    margin-top: 4px;
}
.column-area .caption {
    display: block;
}
.list-table :is(.column-area, .column-field_area, .column-count) {
    font-variant-numeric: tabular-nums;
}

.pager {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
}
.pager span {
    flex: 1 1 100%;
    font-size: 0.875rem;
}
.pager .control {
    flex: auto;
    justify-content: center;
    color: var(--primary);
    font-weight: 500;
}
.pager [aria-disabled] {
    border-color: var(--hairline);
    background: none;
    color: var(--secondary-text);
}

@media screen {
    .print-heading {
        position: absolute;
        clip-path: inset(50%);
    }
    .clamped {
        display: -webkit-box;
        overflow: hidden;
        -webkit-box-orient: vertical;
        -webkit-line-clamp: 2;
    }
}

@media print, (width >= 1000px) {
    .list-table tbody tr > * {
        padding: 8px 12px 8px 0;
        vertical-align: middle;
    }
    .list-table tbody tr:last-child > * {
        padding-bottom: 8px;
    }
    .list-table thead th {
        padding-block: 0;
        vertical-align: middle;
    }
    .field-table thead th {
        padding-block: 8px;
    }
    .job-table thead .column-job {
        width: 21%;
    }
    .field-table thead .column-job {
        width: 50%;
    }
    .column-date {
        width: 10%;
    }
    .column-operator {
        width: 9.5%;
    }
    .column-work {
        width: 7%;
    }
    .column-product {
        width: 13.5%;
    }
    .list-table tr > :is(.column-area, .column-field_area, .column-count) {
        width: 8.5%;
        padding-inline: 8px 0;
        text-align: right;
    }
    .cell-unit {
        display: none;
    }
    .pager span {
        flex-basis: 0;
    }
    .pager .control {
        flex: 0 0 96px;
    }
}

/* Each row becomes a block, and the headings become a row of sort buttons. */
@media screen and (width < 1000px) {
    .list-table,
    .list-table tbody {
        display: block;
    }
    .field-table thead {
        position: absolute;
        clip-path: inset(50%);
    }
    .job-table thead {
        position: static;
        display: block;
        width: auto;
        height: auto;
        border-bottom: 1px solid var(--hairline);
        clip-path: none;
    }
    .job-table thead tr {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        justify-content: space-between;
        white-space: nowrap;
    }
    .job-table thead tr::before {
        content: 'Sort by';
        padding-right: 4px;
        font-weight: 500;
    }
    .job-table thead th {
        padding: 0;
    }
    .job-table thead a {
        justify-content: center;
        min-width: var(--control-height);
        padding-inline: 4px;
    }
    .list-table tbody tr:nth-child(n) {
        display: grid;
        grid-template-columns: repeat(6, minmax(0, 1fr));
        gap: 8px 12px;
        padding: 12px 0;
    }
    .list-table tbody tr:first-child {
        border-top: 0;
    }
    .list-table tbody tr > * {
        grid-column: span 3;
        padding: 0;
    }
    .list-table tbody .column-job {
        grid-area: 1 / 1 / auto / 5;
        font-size: 1rem;
    }
    .list-table .badge-warning {
        width: max-content;
        max-width: 150%;
    }
    .list-table tbody .column-job > a {
        min-height: var(--control-height);
    }
    .list-table tbody .column-area {
        grid-area: 1 / 5 / auto / 7;
        padding-top: 12px;
        font-size: 1rem;
        text-align: right;
    }
    .list-table td::before {
        content: attr(data-label);
        display: block;
        color: var(--secondary-text);
        font-size: 0.75rem;
    }
    .list-table td:empty {
        display: none;
    }
    /* A job's values identify themselves, so a phone omits their labels. */
    .job-table tbody tr:nth-child(n) {
        row-gap: 2px;
    }
    .job-table th .badge {
        margin-block: 0 6px;
    }
    .job-table td:not(.column-field_area)::before {
        position: absolute;
        clip-path: inset(50%);
    }
    .job-table td.column-field_area::before {
        display: inline;
        margin-right: 4px;
        font-size: inherit;
    }
}
@media screen and (640px <= width < 1000px) {
    .list-table tbody tr > * {
        grid-column: span 2;
    }
}
