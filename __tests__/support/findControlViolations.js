/**
 * Runs in the page. Lists each rendered control that lacks a role or a label,
 * or whose touch target is under `minimumSize` points in either direction.
 */
export function findControlViolations(minimumSize) {
    const CONTROL_SELECTOR = [
        'button, a[href], input, textarea',
        '[role=button], [role=link], [role=switch], [role=radio], [role=checkbox]',
        '[role=tab], [role=slider], [role=combobox], [role=menuitem]'
    ].join();
    // Icons are private-use characters, which a screen reader cannot speak.
    const ICON_GLYPHS = /\p{Co}/gu;

    const isRendered = element =>
        element.checkVisibility({visibilityProperty: true}) &&
        !element.closest('[aria-hidden=true], .maplibregl-map');
    const hasPointerCursor = element =>
        getComputedStyle(element).cursor === 'pointer';
    const isPressable = element =>
        hasPointerCursor(element) && !hasPointerCursor(element.parentElement);
    const getLabel = element =>
        (element.ariaLabel ?? element.innerText)
            .replace(ICON_GLYPHS, '')
            .trim();

    function listViolations(element) {
        const {width, height} = element.getBoundingClientRect();
        const label = getLabel(element);
        return [
            !element.matches(CONTROL_SELECTOR) && 'has no role',
            label === '' && 'has no label',
            Math.round(Math.min(width, height)) < minimumSize &&
                `is ${Math.round(width)} x ${Math.round(height)}`
        ]
            .filter(Boolean)
            .map(
                violation =>
                    `"${label || element.outerHTML.slice(0, 120)}" ${violation}`
            );
    }

    return Array.from(document.body.querySelectorAll('*'))
        .filter(
            element => element.matches(CONTROL_SELECTOR) || isPressable(element)
        )
        .filter(isRendered)
        .flatMap(listViolations);
}
