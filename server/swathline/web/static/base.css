@font-face {
    font-family: Poppins;
    font-weight: 400;
    font-display: swap;
    src: url(fonts/Poppins-Regular.woff2);
}
@font-face {
    font-family: Poppins;
    font-weight: 500;
    font-display: swap;
    src: url(fonts/Poppins-Medium.woff2);
}
@font-face {
    font-family: Poppins;
    font-weight: 600;
    font-display: swap;
    src: url(fonts/Poppins-SemiBold.woff2);
}

:root {
    --primary: #1b7a43;
    --primary-pressed: #156236;
    --primary-tint: #e3f6ea;
    --text: #050916;
    --secondary-text: #566180;
    --page: #f5f7fa;
    --card: #ffffff;
    --hairline: #e5e7eb;
    --input-border: #8a93a8;
    --warning-tint: #fff1d6;
    --warning-text: #6b4300;
    --error: #c0392b;
    --overlay: rgb(5 9 22 / 88%);
    --covered: #35c2ff;
    --overlap: #0a3fb5;
    --missed: #ff5a36;
    --remaining: #ffb020;
    --guidance: #ffd60a;
    --map-ground: #3d4a35;
    --radius: 12px;
    --target: 64px;
    --control-height: 48px;
    --page-width: 1240px;
    --gutter: clamp(16px, 3vw, 24px);
}

* {
    box-sizing: border-box;
    margin: 0;
}
body {
    background: var(--page);
    color: var(--text);
    font: 400 1rem/1.5 Poppins, system-ui, sans-serif;
    overflow-wrap: anywhere;
}
h1 {
    font-size: clamp(1.5rem, 3vw, 2rem);
    font-weight: 600;
    line-height: 1.3;
}
h2 {
    color: var(--secondary-text);
    font-size: 0.8125rem;
    font-weight: 600;
    letter-spacing: 0.06em;
    text-transform: uppercase;
}
strong {
    color: var(--text);
    font-weight: 600;
}
a {
    color: var(--primary);
    text-decoration: none;
}
.secondary {
    color: var(--secondary-text);
}
.caption {
    font-size: 0.8125rem;
}
.unbroken {
    white-space: nowrap;
}
.multiline {
    white-space: pre-line;
}

.site-header {
    background: var(--primary);
    color: var(--card);
}
.site-header-content {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    max-width: var(--page-width);
    margin: 0 auto;
    padding: 4px var(--gutter);
}
.brand {
    display: flex;
    flex: none;
    align-items: center;
    gap: 8px;
    min-height: var(--target);
    color: inherit;
    font-size: 1.25rem;
    font-weight: 600;
}
.header-note {
    font-size: 0.8125rem;
    font-weight: 500;
    text-align: right;
}
.site-navigation {
    display: flex;
    flex: none;
    gap: 8px;
    margin-right: auto;
}
.site-navigation a {
    display: flex;
    align-items: center;
    justify-content: center;
    min-width: var(--target);
    min-height: var(--target);
    padding-inline: 8px;
    color: inherit;
}
.site-navigation a:is(:hover, :active) {
    background: var(--primary-pressed);
}
.site-navigation [aria-current] {
    box-shadow: inset 0 -3px;
    font-weight: 600;
}
.account {
    display: flex;
    align-items: center;
    gap: 16px;
    min-width: 0;
}
.account-email {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
}

.page {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 16px;
    max-width: var(--page-width);
    margin: 0 auto;
    padding: 24px var(--gutter) 48px;
}
.page-narrow {
    max-width: 500px;
    padding-top: clamp(24px, 6vw, 80px);
}
.card {
    padding: var(--gutter);
    border-radius: var(--radius);
    background: var(--card);
}
.stack {
    display: grid;
    gap: 16px;
}
.dialog {
    padding-block: 32px;
    border-radius: 20px;
    text-align: center;
}
.dialog p {
    text-wrap: pretty;
}
/* Keeps an email address on one line when it fits. */
.dialog strong {
    display: inline-block;
}
.dialog h1 {
    font-size: 1.5rem;
}

.figure {
    color: var(--primary);
    font-size: 1.25rem;
    font-weight: 600;
    line-height: 1.3;
    white-space: nowrap;
}
.figure small {
    margin-left: 4px;
    font-size: 0.8125rem;
    font-weight: 500;
}
.badge {
    display: inline-flex;
    align-items: center;
    gap: 4px;
    padding: 2px 12px;
    border-radius: 999px;
    background: var(--primary-tint);
    color: var(--primary);
    font-size: 0.8125rem;
    font-weight: 500;
}
.icon {
    flex: none;
    width: 1.3em;
    height: 1.3em;
}
.icon,
.illustration path {
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
    stroke-linejoin: round;
}

.illustration {
    width: 176px;
    margin: 0 auto;
    color: var(--primary);
    translate: 8px;
}
.illustration-field {
    fill: var(--primary-tint);
}
.illustration .illustration-swath {
    stroke-width: 17;
    stroke-linecap: butt;
    opacity: 0.4;
}
.illustration .illustration-route {
    stroke-width: 2.5;
    stroke-dasharray: 1 7;
}
.illustration-badge {
    fill: var(--primary);
    stroke: var(--card);
    stroke-width: 5;
}
.illustration-icon {
    color: var(--card);
}

@media screen and (width < 640px) {
    .account-email {
        display: none;
    }
    .site-header-content:has(.site-navigation) {
        flex-wrap: wrap;
        row-gap: 0;
    }
    .site-navigation {
        flex-basis: 100%;
        order: 1;
    }
    .site-navigation a {
        flex: 1;
        min-height: var(--control-height);
    }
}
@media screen {
    .print-only {
        display: none;
    }
}
@media print {
    .screen-only {
        display: none !important;
    }
}
