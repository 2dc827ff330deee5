// Listeners are on the document, because live.js replaces the page's content.

// Government imagery is absent outside the United States, and browsers would draw a
// broken-image icon for each tile. This script is not deferred, so that it receives every error.
document.addEventListener(
    'error',
    event => {
        if (event.target.matches('.map-layers image')) {
            event.target.remove();
        }
    },
    {capture: true}
);

document.addEventListener('click', event => {
    if (event.target.closest('[data-print]')) {
        window.print();
    }
});

// A closed <details> prints no content. These events also cover the browser's own Print command.
window.addEventListener('beforeprint', () => {
    for (const details of document.querySelectorAll('details:not([open])')) {
        details.open = true;
        window.addEventListener('afterprint', () => (details.open = false), {
            once: true
        });
    }
});
