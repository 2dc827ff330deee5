import {screen, waitFor} from '@testing-library/react-native';

import {
    FULL_DETAILS,
    createProduct,
    generatePass,
    generateTwoDays,
    HOUR_MS
} from '../support/jobRecord';
import {renderJobDetail} from '../support/renderJobDetail';

describe('Job Detail', () => {
    test('shows every field of the record', async () => {
        await renderJobDetail(FULL_DETAILS);

        for (const text of [
            'Spray · 10 m',
            'Soybeans',
            'Waterhemp',
            '15 gal/ac',
            /Example Farms/,
            'Lead applicator',
            'CA-123',
            'Herbicide A',
            'Reg. no. 00000-001',
            'Glyphosate',
            'Restricted entry 12 h',
            'Start: 6 mph NW, 68 °F',
            'Typed in · May 5, 2026, 9:55 AM',
            FULL_DETAILS.notes
        ]) {
            expect(await screen.findByText(text)).toBeOnTheScreen();
        }
    });

    test('a total counts overlap and is labeled as calculated', async () => {
        await renderJobDetail({
            products: [createProduct({rate: 100, rateUnit: 'L/ha'})],
            drives: [generatePass(), generatePass({delayMs: HOUR_MS})]
        });

        expect(await screen.findByText('80 L')).toBeOnTheScreen();
        expect(screen.getByText('Calculated total')).toBeOnTheScreen();
    });

    test('a total is also shown in its larger unit', async () => {
        await renderJobDetail({
            products: [createProduct({rate: 5000, rateUnit: 'mL/ha'})]
        });

        expect(await screen.findByText('2.00 L')).toBeOnTheScreen();
    });

    test('a long name is shown without a line limit', async () => {
        const name =
            'North quarter behind the old dairy, second pass with the residual';
        await renderJobDetail({name});

        await waitFor(() =>
            expect(
                screen.getAllByText(name).map(text => text.props.numberOfLines)
            ).toContain(undefined)
        );
    });

    test('shows when re-entry is allowed', async () => {
        await renderJobDetail(FULL_DETAILS);

        expect(
            await screen.findByText(
                /Re-entry allowed from May 5, 2026, 10:02 PM/
            )
        ).toBeOnTheScreen();
    });

    test("shows each day's times and area", async () => {
        await renderJobDetail({drives: generateTwoDays()});

        expect(await screen.findByText('May 6, 2026')).toBeOnTheScreen();
        expect(screen.getAllByText('10:00 AM to 10:01 AM')).toHaveLength(2);
        expect(screen.getAllByText('0.99 ac')).toHaveLength(2);
    });

    test('hectares bring km/h and Celsius', async () => {
        await renderJobDetail(FULL_DETAILS, {preferences: {units: 'hectares'}});

        expect(
            await screen.findByText('Start: 9.7 km/h NW, 20 °C')
        ).toBeOnTheScreen();
    });
});
