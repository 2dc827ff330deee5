import {screen} from '@testing-library/react-native';

import {createTestField} from '../support/fields';
import {
    recordFieldJob,
    renderFieldRoute,
    renderFieldsTab
} from '../support/fieldScreens';

const DAY_MS = 86400000;
const HERBICIDE = {name: 'Glyphosate', reentryHours: 4};
const ADJUVANT = {name: 'AMS', reentryHours: null};

test('a row warns of a product without an interval', async () => {
    await renderFieldsTab({
        prepare: async application =>
            recordFieldJob(
                application,
                await createTestField(application.services),
                {products: [HERBICIDE, ADJUVANT]}
            )
    });

    expect(screen.getByText(/check the labels/)).toBeOnTheScreen();
});

test.each([
    [1, 1],
    [60, 0]
])(
    'another job without an interval, %i days earlier, gives %i warnings',
    async (dayCount, expectedCount) => {
        await renderFieldRoute('Field', async (application, field) => {
            await recordFieldJob(application, field, {
                products: [ADJUVANT],
                ageMs: dayCount * DAY_MS
            });
            await recordFieldJob(application, field, {products: [HERBICIDE]});
        });

        await screen.findByText(/^No entry until/);
        expect(screen.queryAllByText(/check the labels/)).toHaveLength(
            expectedCount
        );
    }
);

test('a device in another time zone shows the time at the field, with its offset', async () => {
    await renderFieldRoute('Field', async (application, field) => {
        const {clock} = application.adapters;
        await recordFieldJob(application, field, {products: [HERBICIDE]});
        jest.spyOn(clock, 'getUtcOffsetMinutes').mockReturnValue(120);
    });

    expect(
        await screen.findByText(/^No entry until .* \(UTC-05:00\)$/)
    ).toBeOnTheScreen();
});
