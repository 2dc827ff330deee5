import {navigate} from '../../browser';

export default [
    {
        name: 'signed-out',
        hasAllVariants: true,
        arrange: page => navigate(page, 'Settings')
    },
    {
        name: 'invalid-width',
        async arrange(page) {
            await navigate(page, 'Settings');
            await page.getByLabel('Default width').fill('900');
        }
    }
];
