.job-list {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 12px;
    padding: 0;
    list-style: none;
}
.job-row {
    display: flex;
    align-items: center;
    gap: 12px;
    height: 100%;
    padding: 12px 16px 12px 12px;
    color: inherit;
    break-inside: avoid;
}
.job-row:is(:hover, :active) {
    box-shadow: 0 0 0 2px var(--primary);
}
.job-row-text {
    display: grid;
    flex: 1;
    justify-items: start;
    gap: 2px;
}
.job-row-text strong {
    display: -webkit-box;
    overflow: hidden;
    line-height: 1.35;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
}
.thumbnail {
    flex: none;
    width: 72px;
    height: 72px;
    border-radius: 8px;
    background: var(--primary-tint);
    fill: var(--primary);
    fill-opacity: 0.55;
    fill-rule: evenodd;
    stroke: var(--primary);
    stroke-width: 1;
    stroke-linejoin: round;
}
.empty-list {
    width: 100%;
    max-width: 452px;
    margin: clamp(0px, 4vw - 16px, 56px) auto 0;
}

@media screen and (width >= 640px) {
    .job-list {
        grid-template-columns: repeat(auto-fill, minmax(250px, 1fr));
        gap: 16px;
    }
    .job-row {
        position: relative;
        display: grid;
        grid-template: auto 1fr auto / minmax(0, 1fr);
        align-items: start;
        gap: 8px;
        padding: 12px 12px 16px;
    }
    .job-row > span {
        padding-inline: 4px;
    }
    .job-row .badge {
        position: absolute;
        top: 20px;
        right: 20px;
        background: var(--card);
    }
    .thumbnail {
        width: 100%;
        height: 168px;
        stroke-width: 0.6;
    }
}

@media (width < 380px) {
    .job-row {
        gap: 8px;
        padding-inline: 8px 12px;
    }
    .thumbnail {
        width: 56px;
        height: 56px;
    }
}
