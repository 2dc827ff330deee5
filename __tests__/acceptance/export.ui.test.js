import {screen, waitFor} from '@testing-library/react-native';

import {readSharedText} from '../support/exportFiles';
import {renderJobDetail} from '../support/renderJobDetail';

test('acceptance check 9: GeoJSON is shared as a FeatureCollection with a LineString and a Polygon', async () => {
    const {user, adapters} = await renderJobDetail();

    await user.press(screen.getByRole('button', {name: 'Export'}));
    await user.press(await screen.findByRole('button', {name: 'GeoJSON'}));

    await waitFor(() => expect(adapters.share.sharedFiles).toHaveLength(1));
    expect(JSON.parse(readSharedText(adapters))).toMatchObject({
        type: 'FeatureCollection',
        features: [
            {geometry: {type: 'Polygon'}},
            {geometry: {type: 'LineString'}}
        ]
    });
});
