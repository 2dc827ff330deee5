import {act, screen} from '@testing-library/react-native';

import {locationStateChanged} from '../../reducers/location_reducer';
import {SMALL_AREA, TILE_RESPONSE} from '../support/offlineMaps';
import {renderOfflineMaps} from '../support/offlineMapsScreen';

async function saveSmallArea({services: {offlineMaps}}) {
    await offlineMaps.downloadArea(SMALL_AREA);
    await offlineMaps.waitUntilIdle();
}

test('an area with absent tiles says how many, and offers Retry', async () => {
    const app = await renderOfflineMaps();
    let requestCount = 0;
    app.adapters.files.setDownloadSource(async () =>
        ++requestCount <= 100 ? TILE_RESPONSE : {statusCode: 404, body: ''}
    );

    await app.tapButton('Download');
    await app.waitForDownload();

    expect(screen.getByText(/did not have 5,465 of the tiles/)).toBeVisible();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
    expect(screen.queryByText('This area is saved')).toBeNull();
    expect(screen.getByText('Has gaps')).toBeVisible();
    expect(screen.queryByText('Saved')).toBeNull();
});

test('"Centered on you" goes when the GPS signal is lost', async () => {
    const {
        application: {store}
    } = await renderOfflineMaps({prepare: saveSmallArea});
    expect(screen.getByText('Centered on you')).toBeVisible();

    await act(() =>
        store.dispatch(
            locationStateChanged({...store.getState().location, signal: 'lost'})
        )
    );

    expect(screen.queryByText('Centered on you')).toBeNull();
    expect(screen.getByText('GPS signal lost')).toBeVisible();
});
