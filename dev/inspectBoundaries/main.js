import {getBoundsCenter} from '../../geometry/boundary/boundaryPlane';
import {getBoundaryAreaM2} from '../../geometry/boundary/measureBoundary';
import {readFieldsFromPath} from './readFieldsFromPath';

function summarizeField({boundary, ...details}) {
    const {lat, lon} = getBoundsCenter(boundary);
    return {
        ...details,
        areaM2: getBoundaryAreaM2(boundary),
        partCount: boundary.length,
        holeCount: boundary.flat().length - boundary.length,
        centerLat: lat,
        centerLon: lon
    };
}

async function main() {
    const filePaths = process.argv.slice(2);
    if (filePaths.length !== 1) {
        throw new Error(`Expected one FILE, got ${filePaths.length} arguments`);
    }
    const fields = await readFieldsFromPath(filePaths[0]);
    console.log(JSON.stringify(fields.map(summarizeField)));
}

main().catch(error => {
    console.error(`inspect-boundaries: ${error.message}`);
    process.exitCode = 1;
});
