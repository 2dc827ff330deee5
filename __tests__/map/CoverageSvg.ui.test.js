import React from 'react';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {fromByteArray} from 'base64-js';
import {Provider} from 'react-redux';

import {TILE_BYTES} from '../../dev/fakes/generatedTiles';
import {createProjection} from '../../geometry/projection';
import ApplicationContext from '../../hooks/ApplicationContext';
import CoverageSvg from '../../screens/map/CoverageSvg';
import {METERS_PER_FOOT} from '../../utils/units';
import {createTestApplication} from '../support/createTestApplication';
import {saveNearestTiles} from '../support/offlineMaps';

const SIZE = {width: 390, height: 288};
const HIDDEN = {includeHiddenElements: true};
const IOWA = {lat: 42, lon: -93.5};

/** A polygon `widthM` by 400 m, with a vertex every 2 m along its east side. */
function buildStrip(origin, widthM) {
    const {unprojectPoint} = createProjection(origin);
    const eastSide = Array.from({length: 201}, (_, index) => ({
        x: widthM,
        y: 2 * index
    }));
    const ring = [{x: 0, y: 0}, ...eastSide, {x: 0, y: 400}, {x: 0, y: 0}];
    return [ring.map(unprojectPoint).map(({lat, lon}) => [lon, lat])];
}

const buildOutline = (origin = IOWA) => ({
    covered: [buildStrip(origin, 200)],
    overlap: [buildStrip(origin, 5)],
    missed: []
});

async function renderCoverage(props, {isOnline = true, hasSavedTiles} = {}) {
    const application = await createTestApplication();
    if (hasSavedTiles) {
        await saveNearestTiles(application, IOWA, 100);
    }
    await act(() => application.adapters.network.setOnline(isOnline));
    await render(
        <ApplicationContext value={application}>
            <Provider store={application.store}>
                <CoverageSvg outline={buildOutline()} {...props} />
            </Provider>
        </ApplicationContext>
    );
    await fireEvent(screen.getByLabelText('Coverage map'), 'layout', {
        nativeEvent: {layout: SIZE}
    });
}

function measureCoveredPath() {
    const numbers = screen
        .getByTestId('covered-layer')
        .props.d.match(/-?[\d.]+/g)
        .map(Number);
    const getExtent = values => Math.max(...values) - Math.min(...values);
    return {
        vertexCount: numbers.length / 2,
        width: getExtent(numbers.filter((_, index) => index % 2 === 0)),
        height: getExtent(numbers.filter((_, index) => index % 2 === 1))
    };
}

test.each([IOWA, {lat: 65, lon: 25}, {lat: -17, lon: 179.999}])(
    'a field at %j fits the view in its true proportions',
    async origin => {
        await renderCoverage({outline: buildOutline(origin)});

        const {width, height} = measureCoveredPath();

        expect(height).toBeCloseTo(SIZE.height - 32, 0);
        expect(width / height).toBeCloseTo(0.5, 2);
    }
);

test('vertices that no screen shows are left out', async () => {
    await renderCoverage();

    expect(measureCoveredPath().vertexCount).toBeLessThan(8);
});

test('the scale bar agrees with the drawn field', async () => {
    await renderCoverage();

    const {width} = screen.getByTestId('scale-bar').props.style[1];

    expect(screen.getByText('200 ft')).toBeVisible();
    expect(width / measureCoveredPath().height).toBeCloseTo(
        (200 * METERS_PER_FOOT) / 400,
        2
    );
});

test('the legend names only the layers that are drawn', async () => {
    await renderCoverage();

    expect(screen.getByText('Overlap')).toBeVisible();
    expect(screen.queryByText('Missed')).toBeNull();
});

test('a highlighted pass is drawn even when nothing is covered', async () => {
    await renderCoverage({
        outline: {covered: [], overlap: [], missed: []},
        trackLines: buildStrip(IOWA, 10)
    });

    expect(screen.getByTestId('track-lines')).toBeOnTheScreen();
});

test('imagery is credited once a tile has loaded', async () => {
    await renderCoverage();
    expect(screen.queryByText(/USGS/)).toBeNull();

    await fireEvent(screen.getAllByTestId('aerial-tile', HIDDEN)[0], 'load');

    expect(screen.getByText(/USGS/)).toBeVisible();
});

test('offline, the coverage is drawn without imagery', async () => {
    await renderCoverage({}, {isOnline: false});

    expect(screen.getByTestId('covered-layer')).toBeOnTheScreen();
    expect(screen.queryAllByTestId('aerial-tile', HIDDEN)).toHaveLength(0);
});

test.each([false, true])(
    'with isOnline %s, saved tiles are the imagery',
    async isOnline => {
        await renderCoverage({}, {isOnline, hasSavedTiles: true});

        const tiles = await screen.findAllByTestId('aerial-tile', HIDDEN);

        expect(new Set(tiles.map(({props}) => props.source.uri))).toEqual(
            new Set([`data:image/jpeg;base64,${fromByteArray(TILE_BYTES)}`])
        );
    }
);
