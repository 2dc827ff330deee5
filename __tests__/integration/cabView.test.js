import {assertNoPageError, loadPreview} from '../../dev/browser';
import {waitUntilRendered} from '../../dev/browser/waitUntilRendered';
import scenarios from '../../dev/screenshots/scenarios/cab';
import {setUpBrowser} from '../support/setUpBrowser';

const environment = setUpBrowser();
let page;

/** Runs in the page: the share of the screen on which no panel or button lies. */
function measureMapShare() {
    const {document, getComputedStyle, innerWidth, innerHeight} = globalThis;
    const overlay = document.querySelector(
        '[data-testid=recording-view]'
    ).lastElementChild;
    const boxes = [...overlay.querySelectorAll('*')]
        .filter(
            element =>
                getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)'
        )
        .map(element => element.getBoundingClientRect());
    const isCovered = (x, y) =>
        boxes.some(
            ({left, right, top, bottom}) =>
                x >= left && x < right && y >= top && y < bottom
        );
    let bareCount = 0;
    for (let x = 1; x < innerWidth; x += 2) {
        for (let y = 1; y < innerHeight; y += 2) {
            bareCount += isCovered(x, y) ? 0 : 1;
        }
    }
    return (4 * bareCount) / (innerWidth * innerHeight);
}

/** Runs in the page. */
function applyTextScale(textScale) {
    globalThis.document.documentElement.style.setProperty(
        '--text-scale',
        `${100 * textScale}%`
    );
}

afterEach(() => assertNoPageError(page));

describe.each([
    ['everything-on', /^Rock ahead/],
    ['everything-on-road-offer', 'Driving on the road?']
])('in the scenario %s', (scenarioName, alertTitle) => {
    beforeAll(async () => {
        page = await environment.openPage();
        await loadPreview(page, {preview: environment.preview});
        await scenarios.find(({name}) => name === scenarioName).arrange(page);
    });

    afterAll(() => page.close());

    test.each([
        [390, 844, 1],
        [390, 844, 1.3],
        [360, 640, 1],
        [844, 390, 1],
        [820, 1180, 1]
    ])(
        'at %d x %d and text scale %d, the map keeps 40%% of the screen',
        async (width, height, textScale) => {
            await page.setViewportSize({width, height});
            await page.evaluate(applyTextScale, textScale);
            await page.getByText(alertTitle).waitFor();
            await waitUntilRendered(page);

            const share = await page.evaluate(measureMapShare);

            expect(share).toBeGreaterThanOrEqual(0.4);
            expect(share).toBeLessThan(0.8);
        }
    );
});
