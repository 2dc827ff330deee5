import {
    insertOfflineArea,
    listOfflineAreas,
    updateOfflineArea
} from '../../database/offlineAreas';
import {createObservable} from '../../utils/createObservable';
import {logError} from '../../utils/logError';

const markInterrupted = area =>
    area.state === 'downloading'
        ? {...area, state: 'failed', errorCode: 'interrupted'}
        : area;

/** The state of offline maps, and the rows of its areas. */
export function createAreaStore({database, files}) {
    const {getState, setState, subscribe} = createObservable({
        areas: [],
        freeBytes: null,
        isRetrying: false,
        isServiceReachable: true
    });
    const getAreas = () => getState().areas;

    const publishArea = (id, patch) =>
        setState({
            areas: getAreas().map(area =>
                area.id === id ? {...area, ...patch} : area
            )
        });

    // After a failed write, the next launch offers Retry, which recounts the files.
    const writeArea = (id, patch) =>
        updateOfflineArea(database, id, patch).catch(error =>
            logError(`Saving offline area ${id} failed`, error)
        );

    return {
        getState,
        subscribe,
        getAreas,
        publishArea,
        writeArea,
        setRetrying: isRetrying => setState({isRetrying}),
        setServiceReachable: isServiceReachable =>
            setState({isServiceReachable}),

        /** Resolves to the areas whose deletion was interrupted, which the state omits. */
        async loadAreas() {
            const areas = await listOfflineAreas(database);
            const isDeleting = area => area.state === 'deleting';
            setState({
                areas: areas
                    .filter(area => !isDeleting(area))
                    .map(markInterrupted)
            });
            return areas.filter(isDeleting);
        },

        async addArea(area) {
            await insertOfflineArea(database, area);
            setState({areas: [area, ...getAreas()]});
        },

        async saveArea(id, patch) {
            await writeArea(id, patch);
            publishArea(id, patch);
        },

        async markDeleting(id) {
            await updateOfflineArea(database, id, {state: 'deleting'}).catch(
                error => {
                    // Deleting an area is how the user makes room on a full disk.
                    if (error.code !== 'storageFull') {
                        throw error;
                    }
                }
            );
            setState({areas: getAreas().filter(area => area.id !== id)});
        },

        async refreshFreeBytes() {
            const freeBytes = await files.getFreeBytes();
            setState({freeBytes});
            return freeBytes;
        }
    };
}
