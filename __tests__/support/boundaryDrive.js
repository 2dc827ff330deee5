import {generateDrive} from '../../dev/drives';
import {FARM_ORIGIN} from './fields';

/** The edge at which LAP_PATH gives the 400 by 200 m rectangle of `createTestField`. */
export const EDGE = {side: 'right', offsetM: 10};
export const FIELD_M2 = 80000;
export const LAP_PATH = '10,10 390,10 390,190 10,190 10,10';

/** The fixes along `path`, which lists "x,y" waypoints in meters from FARM_ORIGIN. */
export const generatePath = (path, options) =>
    generateDrive(
        path.split(' ').map(pair => {
            const [x, y] = pair.split(',').map(Number);
            return {x, y};
        }),
        {origin: FARM_ORIGIN, speedMps: 3.7, ...options}
    );
