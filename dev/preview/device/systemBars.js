import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const KEY_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm', ' '];
const ONLINE_ICONS = ['signal-cellular-3', 'wifi', 'battery'];
const OFFLINE_ICONS = ['airplane', 'battery'];

function createElement(className, ...children) {
    const element = document.createElement('div');
    element.className = className;
    element.append(...children);
    return element;
}

function createKeyboard() {
    const rows = KEY_ROWS.map(row =>
        createElement(
            'keyboard-row',
            ...[...row].map(key => createElement('keyboard-key', key))
        )
    );
    return createElement('keyboard', ...rows);
}

/** Draws the status bar, home indicator and keyboard that a phone would. */
export function mountSystemBars(network) {
    const statusIcons = createElement('status-icons');
    const systemBars = createElement(
        'system-bars',
        createElement('status-bar', '9:41', statusIcons),
        createKeyboard(),
        createElement('home-indicator')
    );
    systemBars.ariaHidden = 'true';
    document.body.after(systemBars);

    network.subscribe(isOnline => {
        statusIcons.textContent = String.fromCodePoint(
            ...(isOnline ? ONLINE_ICONS : OFFLINE_ICONS).map(
                name => glyphs[name]
            )
        );
    });
}

/** Shrinks the app by the keyboard's height and keeps the focused field in view. */
export function setKeyboardVisible(isVisible) {
    document.documentElement.classList.toggle('has-keyboard', isVisible);
    document.activeElement.scrollIntoView({block: 'nearest'});
}

/** Chromium applies the scale under mobile emulation only. */
export function setTextScale(textScale) {
    document.documentElement.style.setProperty(
        '--text-scale',
        `${textScale * 100}%`
    );
}
