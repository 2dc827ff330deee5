// Listeners are on the document, because live.js replaces the page's content.

// Government imagery is absent outside the United States, and browsers would draw a
// broken-image icon for each tile. This script is not deferred, so that it sees every error.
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
