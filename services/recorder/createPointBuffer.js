import {insertPoints, POINT_PAGE_SIZE} from '../../database/points';
import {yieldToEventLoop} from '../../utils/runSteps';

/** Holds the points of the open pass until the database has accepted them. */
export function createPointBuffer(database, passKey) {
    const newPoints = [];
    const unsavedPoints = [];
    let savedCount = 0;

    return {
        addPoints: points => newPoints.push(...points),

        /** Returns the points added since the last call, and queues their write. */
        takeNewPoints() {
            const points = newPoints.splice(0);
            points.forEach(point => unsavedPoints.push(point));
            return {points, endRowIndex: savedCount + unsavedPoints.length};
        },

        /** After a failure, the next call writes the same points again. */
        async savePoints() {
            while (unsavedPoints.length > 0) {
                const page = unsavedPoints.slice(0, POINT_PAGE_SIZE);
                await insertPoints(database, passKey, savedCount, page);
                unsavedPoints.splice(0, page.length);
                savedCount += page.length;
                if (unsavedPoints.length > 0) {
                    await yieldToEventLoop();
                }
            }
        }
    };
}
