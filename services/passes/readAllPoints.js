import {readPointPages} from '../../database/points';

/** Reads every valid point of a pass; `onPage` receives each page's length. */
export async function readAllPoints(database, passKey, onPage) {
    const points = [];
    await readPointPages(database, {passKey}, page => {
        points.push(...page);
        onPage?.(page.length);
    });
    return points;
}
