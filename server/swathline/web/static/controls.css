button,
input {
    font: inherit;
}
:focus-visible {
    outline: 3px solid var(--text);
    outline-offset: 2px;
}
.button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    min-height: var(--target);
    padding: 8px 16px;
    border: 2px solid transparent;
    border-radius: var(--radius);
    background: var(--primary);
    color: var(--card);
    font-weight: 600;
    cursor: pointer;
}
.button:is(:hover, :active) {
    background: var(--primary-pressed);
}
.button-outline,
.button-text {
    background: var(--card);
    color: var(--primary);
}
.button-outline {
    border-color: var(--primary);
}
:is(.button-outline, .button-text):is(:hover, :active) {
    background: var(--primary-tint);
}
.header-button {
    flex: none;
    min-height: var(--target);
    margin-right: -12px;
    padding: 0 12px;
    border: 0;
    border-radius: var(--radius);
    background: none;
    color: inherit;
    font-weight: 600;
    cursor: pointer;
}
.header-button:is(:hover, :active) {
    background: var(--primary-pressed);
}
.unit-switch {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: center;
    gap: 8px 16px;
    margin-top: 16px;
}
.unit-switch div {
    display: flex;
    border: 1px solid var(--input-border);
    border-radius: var(--radius);
    background: var(--card);
}
.unit-switch button {
    min-height: var(--control-height);
    padding: 0 16px;
    border: 0;
    border-radius: var(--radius);
    background: none;
    color: var(--secondary-text);
    font-size: 0.875rem;
    cursor: pointer;
}
.unit-switch button[aria-pressed='true'] {
    background: var(--primary-tint);
    color: var(--primary);
    font-weight: 600;
}
.actions {
    display: grid;
    grid-auto-columns: 1fr;
    grid-auto-flow: column;
    gap: 12px;
}

.field {
    display: grid;
    gap: 8px;
    text-align: left;
}
.field label {
    font-weight: 500;
}
.field input {
    width: 100%;
    min-height: var(--target);
    padding: 0 16px;
    border: 1px solid var(--input-border);
    border-radius: var(--radius);
    color: inherit;
}
.field input:focus {
    outline: 2px solid var(--primary);
    outline-offset: -1px;
}
.field input[aria-invalid] {
    outline: 2px solid var(--error);
    outline-offset: -1px;
}
.field-error {
    color: var(--error);
    font-size: 0.8125rem;
    font-weight: 500;
}
.code-input {
    font-size: 1.5rem;
    font-weight: 600;
    letter-spacing: 0.3em;
    text-align: center;
}
