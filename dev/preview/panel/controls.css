button {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
}

.glyph {
    font: 18px/1 'MaterialDesignIcons';
}

.button-row {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
}

.button-row > .button {
    flex: 1;
}

.button {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 6px;
    box-sizing: border-box;
    height: 38px;
    padding: 0 10px;
    border: 1px solid #cfd4dd;
    border-radius: 10px;
    background: #fff;
    color: inherit;
    font-family: 'Poppins-Medium';
    text-decoration: none;
    white-space: nowrap;
    cursor: pointer;
}

.button:hover {
    filter: brightness(0.95);
}

.button:disabled {
    opacity: 0.5;
    cursor: default;
}

.button:has(:focus-visible) {
    outline: auto;
}

.button input {
    position: absolute;
    width: 1px;
    opacity: 0;
}

.button.primary {
    border-color: var(--primary);
    background: var(--primary);
    color: #fff;
}

.button.danger {
    color: var(--error);
}

.field {
    display: flex;
    align-items: center;
}

.field-label {
    width: 84px;
    color: var(--muted);
}

.choices {
    display: flex;
    flex: 1;
    padding: 3px;
    border-radius: 10px;
    background: #eef1f5;
}

.choices button {
    flex: 1;
    height: 32px;
    padding: 0 8px;
    border-radius: 8px;
    white-space: nowrap;
}

.choices [aria-pressed='true'] {
    background: #fff;
    box-shadow: 0 1px 3px #05091630;
    color: var(--primary);
    font-family: 'Poppins-SemiBold';
}

kbd {
    padding: 1px 6px;
    border: 1px solid #cfd4dd;
    border-radius: 5px;
    color: var(--text);
}
