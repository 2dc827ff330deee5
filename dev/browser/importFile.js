import {pressButton} from './actions';

/** A GeoJSON file of `{boundary, ...attributes}` fields, for `chooseFile`. */
export const createFieldsFile = fields => ({
    name: 'farm.geojson',
    text: JSON.stringify({
        type: 'FeatureCollection',
        features: fields.map(({boundary, ...properties}) => ({
            type: 'Feature',
            properties,
            geometry: {type: 'MultiPolygon', coordinates: boundary}
        }))
    })
});

/** On the Import Fields screen, picks a text file in the browser's file dialog. */
export async function chooseFile(page, {name, text}) {
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressButton(page, 'Choose a file')
    ]);
    await chooser.setFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(text)
    });
}
