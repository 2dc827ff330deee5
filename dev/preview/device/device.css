@import '../fonts.css';

/* Safe-area insets of a small phone, a notched phone and a tablet. */
:root {
    --inset-top: 24px;
    --inset-bottom: 0px;
    --inset-side: 0px;
    --keyboard-height: 0px;
}
@media (min-height: 800px) and (max-width: 599px) {
    :root {
        --inset-top: 47px;
        --inset-bottom: 34px;
    }
}
@media (min-width: 800px) and (max-height: 599px) {
    :root {
        --inset-top: 0px;
        --inset-bottom: 21px;
        --inset-side: 47px;
    }
}
@media (min-width: 600px) and (min-height: 600px) {
    :root {
        --inset-bottom: 20px;
    }
}

/* A page cannot set env(safe-area-inset-*), so override the element that reads it. */
[style*='env(safe-area-inset-top)'] {
    padding: var(--inset-top) var(--inset-side) var(--inset-bottom) !important;
}

html {
    height: 100%;
    overflow: hidden;
}

/* The transform makes modals shrink with the body when the keyboard is open. */
body {
    height: calc(100% - var(--keyboard-height));
    margin: 0;
    transform: translateX(0);
    text-size-adjust: var(--text-scale, 100%);
}

/* A phone does not scale these either. */
[style*='MaterialDesignIcons'],
[data-testid='fixed-digits'],
svg {
    text-size-adjust: 100%;
}

* {
    scrollbar-width: none;
}

input:focus,
textarea:focus {
    outline: none;
}

#root {
    display: flex;
    height: 100%;
}

.system-bars {
    position: fixed;
    inset: 0;
    pointer-events: none;
}

.status-bar {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: var(--inset-top);
    padding: 0 28px;
    overflow: hidden;
    color: #fff;
    font: 14px 'Poppins-SemiBold';
    text-shadow: 0 0 2px #0006;
}

.status-icons {
    font: 16px 'MaterialDesignIcons';
    letter-spacing: 2px;
}

.home-indicator {
    position: absolute;
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: min(5px, var(--inset-bottom));
    border-radius: 3px;
    background: #555a;
}

.has-keyboard {
    --keyboard-height: min(300px, 50vh);
    --inset-bottom: 0px;
}

.keyboard {
    position: absolute;
    inset: auto 0 0;
    display: none;
    flex-direction: column;
    gap: 3%;
    box-sizing: border-box;
    height: var(--keyboard-height);
    padding: 10px 3px min(60px, 6vh);
    background: #d1d4db;
    font: 20px 'Poppins-Regular';
}

.has-keyboard .keyboard {
    display: flex;
}

.keyboard-row {
    display: flex;
    flex: 1;
    justify-content: center;
    gap: 6px;
}

.keyboard-key {
    display: grid;
    place-items: center;
    width: calc(10% - 6px);
    border-radius: 6px;
    background: #fff;
    box-shadow: 0 1px #898a8d;
}

.keyboard-key:only-child {
    width: 55%;
}
