import {act, screen} from '@testing-library/react-native';

import {generateStraightDrive} from '../../dev/drives';
import {TILE_BYTES} from '../../dev/fakes/generatedTiles';
import {CENTER} from '../support/offlineMaps';
import {renderOfflineMaps} from '../support/offlineMapsScreen';
import {recordJob} from '../support/recordJob';

const CENTER_TILE_PATH = '16/15746/24328';

test('acceptance check 8: offline in a downloaded 10 mi area, the map shows its tiles and the banner', async () => {
    const app = await renderOfflineMaps({
        prepare: application => recordJob(application, {status: 'draft'})
    });
    const {files, MapView, network} = app.adapters;
    await app.tapButton('Download');
    await app.waitForDownload();

    await app.navigate('Recording', {jobId: app.prepared.id});
    await screen.findByRole('button', {name: 'Start'});
    await app.deliverFixes(
        generateStraightDrive({lengthM: 20, origin: CENTER})
    );
    await act(async () => network.setOnline(false));

    expect(await screen.findByText('Offline map')).toBeOnTheScreen();
    const {tileLayers} = MapView.getProps();
    expect(tileLayers).toMatchObject([{maximumNativeZoom: 16}]);
    expect(
        files.readFile(`${tileLayers[0].directory}/${CENTER_TILE_PATH}`)
    ).toEqual(TILE_BYTES);
});
