// Listeners are on the document, because live.js replaces the page's content.

function closeMenus(exceptMenu) {
    for (const menu of document.querySelectorAll('.menu[open]')) {
        menu.open = menu === exceptMenu;
    }
}

document.addEventListener('change', event => {
    const {form, name, value} = event.target;
    if (event.target.matches('[data-toolbar] select')) {
        // The chosen field is that of the previous customer.
        if (name === 'customer' && value) {
            form.elements.field.value = '';
        }
        form.requestSubmit();
    }
});

// Keeps the filters that are not set out of the URL.
document.addEventListener('formdata', ({formData}) => {
    for (const [name, value] of [...formData]) {
        if (value === '') {
            formData.delete(name);
        }
    }
});

document.addEventListener('click', ({target}) => {
    const isMenuItem = target.closest('.menu-panel > :is(a, button)');
    closeMenus(isMenuItem ? null : target.closest('.menu'));
});

document.addEventListener('keydown', event => {
    if (event.key === 'Escape') {
        event.target.closest('.menu')?.querySelector('summary').focus();
        closeMenus(null);
    }
});

// After Back, a browser restores the choice that led away from this page's own selection.
window.addEventListener('pageshow', event => {
    if (event.persisted) {
        document.querySelector('[data-toolbar]')?.reset();
    }
});

// A print link opens the whole list with this fragment. Reload and Back must not print again.
window.addEventListener('load', () => {
    const {hash, pathname, search} = window.location;
    if (hash === '#print') {
        window.history.replaceState(null, '', pathname + search);
        window.print();
    }
});
