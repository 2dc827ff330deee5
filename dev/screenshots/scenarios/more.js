import {driveFixes, navigate, pressControl, setPermission} from '../../browser';
import {generateStraightDrive} from '../../drives';

async function scrollToText(page, text) {
    await navigate(page, 'More');
    await page
        .getByText(text, {exact: true})
        .evaluate(element => element.scrollIntoView({block: 'start'}));
}

export default [
    {
        name: 'antenna',
        hasAllVariants: true,
        arrange: page => navigate(page, 'More')
    },
    {
        name: 'no-store',
        options: {configuration: {storeUrl: null}},
        arrange: page => navigate(page, 'More')
    },
    {
        name: 'receiver-help',
        async arrange(page) {
            await scrollToText(page, 'Connect an external receiver');
            await pressControl(page.getByRole('radio', {name: 'Android'}));
        }
    },
    {
        name: 'accuracy',
        hasAllVariants: true,
        async arrange(page) {
            await scrollToText(page, 'GPS accuracy now');
            await driveFixes(page, generateStraightDrive({lengthM: 20}));
            await page.getByText('Typical of a').waitFor();
        }
    },
    {
        name: 'accuracy-denied',
        async arrange(page) {
            await setPermission(page, {access: 'denied'});
            await scrollToText(page, 'GPS accuracy now');
        }
    },
    {name: 'about', arrange: page => scrollToText(page, 'About')},
    {name: 'credits', arrange: page => scrollToText(page, 'Credits')}
];
