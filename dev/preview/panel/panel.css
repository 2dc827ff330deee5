@import '../fonts.css';
@import './controls.css';

:root {
    --primary: #1b7a43;
    --tint: #e3f6ea;
    --text: #050916;
    --muted: #566180;
    --hairline: #e5e7eb;
    --error: #c0392b;
    color: var(--text);
    font: 13px/1.45 'Poppins-Regular', sans-serif;
    font-synthesis: none;
}

body,
h1,
h2,
p,
ul {
    margin: 0;
    padding: 0;
}

h1,
h2,
strong {
    font-family: 'Poppins-SemiBold';
}

#root {
    display: flex;
    height: 100vh;
}

.stage {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: 12px;
    min-width: 0;
    padding: 12px 24px 20px;
    background: #dfe3e9;
}

.toolbar {
    display: flex;
    justify-content: center;
    gap: 8px;
}

.toolbar .field-label {
    display: none;
}

.device-area {
    position: relative;
    flex: 1;
}

.device {
    position: absolute;
    top: 50%;
    left: 50%;
    border-radius: 48px;
    background: #14171f;
    box-shadow: 0 18px 44px #05091640;
}

.device iframe {
    display: block;
    border: 0;
    border-radius: 36px;
    background: var(--primary);
}

.vibrating {
    animation: vibration 0.1s 6;
}

@keyframes vibration {
    25% {
        translate: 3px;
    }
    75% {
        translate: -3px;
    }
}

.vibration-badge {
    position: absolute;
    display: flex;
    align-items: center;
    gap: 6px;
    padding: 8px 16px;
    border-radius: 20px;
    background: #ffb020;
    font-family: 'Poppins-SemiBold';
}

.panel {
    box-sizing: border-box;
    width: 420px;
    overflow-y: auto;
}

.panel header {
    padding: 16px 20px;
    background: var(--primary);
    color: #fff;
}

h1 {
    font-size: 20px;
}

h2 {
    color: var(--muted);
    font-size: 12px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
}

section {
    display: grid;
    grid-template-columns: 100%;
    gap: 8px;
    padding: 14px 20px;
}

section + section {
    border-top: 1px solid var(--hairline);
}

.drive-status {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
    align-items: center;
    gap: 4px 8px;
    padding: 10px 12px;
    border-radius: 12px;
    background: var(--tint);
    overflow-wrap: anywhere;
}

.drive-status small {
    display: block;
    color: var(--muted);
    font-size: 12px;
}

.drive-status progress {
    grid-column: 1 / -1;
    width: 100%;
    accent-color: var(--primary);
}

.hint {
    color: var(--muted);
}

.error {
    color: var(--error);
}

.mail {
    display: flex;
    flex-basis: 100%;
    align-items: center;
    justify-content: space-between;
    order: 1;
}

.events li {
    display: flex;
    align-items: center;
    gap: 6px;
    color: var(--muted);
    white-space: nowrap;
}

.events a {
    overflow: hidden;
    color: var(--primary);
    text-overflow: ellipsis;
}
