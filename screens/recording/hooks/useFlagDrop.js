import {useEffect, useState} from 'react';
import {useStore} from 'react-redux';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {selectFix} from '../../../reducers/location_reducer';

const CHOICE_TIMEOUT_MS = 15000;
// Long enough to correct a tap on the wrong type.
const CORRECTION_TIMEOUT_MS = 5000;

/** Drops a flag at the machine. It stays `droppedFlag` for a moment, to get its type or be undone. */
export default function useFlagDrop({id: jobId, fieldId}) {
    const {flags} = useServices();
    const store = useStore();
    const [drop, setDrop] = useState(null);

    const dropFlagAction = useAction(async () => {
        const {lat, lon} = selectFix(store.getState());
        const flag = await flags.createFlag({
            fieldId,
            jobId,
            type: 'other',
            lat,
            lon
        });
        setDrop({flag, timeoutMs: CHOICE_TIMEOUT_MS});
    });
    const setTypeAction = useAction(async type => {
        await flags.updateFlag(drop.flag.id, {type});
        setDrop({flag: {...drop.flag, type}, timeoutMs: CORRECTION_TIMEOUT_MS});
    });
    const undoAction = useAction(async () => {
        await flags.deleteFlag(drop.flag.id);
        setDrop(null);
    });

    useEffect(() => {
        const timer = drop && setTimeout(() => setDrop(null), drop.timeoutMs);
        return () => clearTimeout(timer);
    }, [drop]);

    return {
        droppedFlag: drop?.flag ?? null,
        dropFlag: dropFlagAction.run,
        setType: setTypeAction.run,
        undoDrop: undoAction.run
    };
}
