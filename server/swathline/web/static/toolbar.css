.toolbar {
    position: relative;
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 8px;
}
.toolbar .button {
    min-height: var(--control-height);
    padding-block: 0;
    white-space: nowrap;
}
.control {
    display: flex;
    align-items: center;
    min-width: 0;
    min-height: var(--control-height);
    padding: 0 12px;
    border: 1px solid var(--input-border);
    border-radius: var(--radius);
    background: var(--card);
    color: var(--text);
    font: inherit;
    font-size: 0.875rem;
}
:is(select, summary).control {
    padding-right: 32px;
    background: var(--card) url(chevron.svg) no-repeat right 10px center / 16px;
    appearance: none;
    cursor: pointer;
}
select.control,
summary.control span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
}
.control:is(select, summary, [href]):hover {
    border-color: var(--primary);
}
.control.is-active {
    border-color: var(--primary);
    background-color: var(--primary-tint);
    font-weight: 500;
}

.search {
    position: relative;
    grid-column: 1 / -1;
}
.search input {
    width: 100%;
    height: var(--control-height);
    padding: 0 var(--control-height) 0 12px;
    border: 1px solid var(--input-border);
    border-radius: var(--radius);
    color: inherit;
    text-overflow: ellipsis;
}
.search input::placeholder {
    color: var(--secondary-text);
    font-size: 0.875rem;
}
.search button {
    position: absolute;
    inset: 0 0 0 auto;
    display: grid;
    place-items: center;
    width: var(--control-height);
    border: 0;
    border-radius: var(--radius);
    background: none;
    color: var(--primary);
    cursor: pointer;
}
.toolbar.toolbar-short {
    grid-template-columns: minmax(0, 1fr) auto;
}
.toolbar-short .search {
    grid-column: auto;
}

.menu-panel {
    position: absolute;
    right: 0;
    left: 0;
    z-index: 1;
    display: grid;
    margin-top: 4px;
    padding: 8px;
    border: 1px solid var(--hairline);
    border-radius: var(--radius);
    background: var(--card);
    box-shadow: 0 8px 24px rgb(5 9 22 / 18%);
}
.menu-panel > :is(a, button) {
    display: grid;
    align-content: center;
    min-height: var(--control-height);
    padding: 6px 12px;
    border: 0;
    border-radius: 8px;
    background: none;
    color: var(--text);
    font-weight: 500;
    text-align: left;
    cursor: pointer;
}
.menu-panel > :is(a, button):is(:hover, :active) {
    background: var(--primary-tint);
}
.menu-panel .caption {
    font-weight: 400;
}
.date-range {
    display: grid;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 8px;
    margin-top: 8px;
    padding: 12px 4px 4px;
    border-top: 1px solid var(--hairline);
    color: var(--secondary-text);
    font-size: 0.875rem;
}
.date-range input {
    width: 100%;
    padding-inline: 8px;
}
.date-range .button {
    grid-column: 1 / -1;
}

.selection-summary {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    font-size: 0.875rem;
}
.selection-summary a {
    display: flex;
    flex: none;
    align-items: center;
    min-height: var(--control-height);
    margin-block: -12px;
    font-weight: 500;
}

@media (width >= 640px) {
    .toolbar {
        grid-template-columns: repeat(3, minmax(0, 1fr));
    }
    .menu {
        position: relative;
    }
    .menu-panel {
        right: auto;
        width: 340px;
    }
    .menu-end .menu-panel {
        right: 0;
        left: auto;
    }
}
@media (width >= 1200px) {
    .toolbar {
        grid-template-columns: minmax(256px, 2fr) repeat(5, minmax(0, 1fr));
        grid-auto-flow: column;
    }
    .search {
        grid-column: auto;
    }
}
