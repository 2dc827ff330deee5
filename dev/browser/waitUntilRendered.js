/** Runs in the page. Resolves to whether two frames and the tasks after them changed and scrolled no element. */
const checkIsStable = () =>
    new Promise(resolve => {
        document.addEventListener('scroll', () => resolve(false), {
            capture: true,
            once: true
        });
        new MutationObserver((records, observer) => {
            observer.disconnect();
            resolve(false);
        }).observe(document.body, {
            subtree: true,
            childList: true,
            attributeFilter: ['style', 'class']
        });
        requestAnimationFrame(() =>
            requestAnimationFrame(() =>
                requestIdleCallback(() => resolve(true))
            )
        );
    });

/** Runs in the page. A spinner's animation is endless, and does not count. */
const haveAnimationsEnded = () =>
    document
        .getAnimations()
        .every(
            ({playState, effect}) =>
                playState !== 'running' ||
                effect.getTiming().iterations === Infinity
        );

/** Waits until sheets and dialogs have opened and the layout has stopped changing. */
export async function waitUntilRendered(page) {
    do {
        await page.waitForFunction(haveAnimationsEnded);
    } while (!(await page.evaluate(checkIsStable)));
}

/** Waits until every map has drawn its tiles. */
export async function waitForImagery(page) {
    for (const request of await page.requests()) {
        if (request.resourceType() === 'image') {
            await request.response();
        }
    }
    await page
        .locator('.maplibregl-map[aria-busy=true]:visible')
        .first()
        .waitFor({state: 'hidden'});
    await waitUntilRendered(page);
}
