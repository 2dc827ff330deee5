.notice-header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 16px;
    padding: var(--gutter);
    border: 4px solid var(--error);
    border-radius: var(--radius);
    background: var(--card);
}
.notice-header > .icon {
    width: 4rem;
    height: 4rem;
    color: var(--error);
    stroke-width: 2.5;
}
.notice-header div {
    flex: 100 1 160px;
}
.notice-header .button {
    flex: auto;
}
.notice-header h1 {
    color: var(--error);
    font-size: 2.25rem;
    line-height: 1.1;
    text-transform: uppercase;
}
.notice-table tbody th a,
.notice-time {
    display: block;
    color: var(--text);
    font-size: 1.25rem;
    line-height: 1.3;
}
.notice-time small {
    font-size: 0.875rem;
    font-weight: 500;
    white-space: nowrap;
}
.notice-detail {
    display: block;
    color: var(--secondary-text);
    font-size: 0.8125rem;
    font-weight: 400;
}
.notice-table p + p,
.notice-time + :is(p, span) {
    margin-top: 4px;
}
.notice-table thead th:first-child {
    width: auto;
}
.notice-footer {
    max-width: 80ch;
}
.empty-list + .notice-footer {
    max-width: 452px;
    margin-inline: auto;
    text-align: center;
}

@media screen and (width < 720px) {
    .notice-table tbody tr {
        grid-template-columns: minmax(0, 1fr);
    }
    .notice-table td:nth-child(2) {
        order: 1;
    }
}
/* A posted notice is read from a distance. */
@media print {
    html {
        font-size: 14px;
    }
    .notice-header h1 {
        font-size: 3.5rem;
    }
    .notice-header p {
        font-size: 1.25rem;
    }
    .notice-table tbody tr {
        border-top: 1px solid var(--text);
    }
    .notice-table tbody tr > * {
        padding-block: 8px;
    }
    .notice-detail,
    .notice-footer {
        max-width: none;
        color: var(--text);
    }
}
