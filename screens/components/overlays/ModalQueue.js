import React, {
    createContext,
    useCallback,
    useContext,
    useEffect,
    useId,
    useState,
    useSyncExternalStore
} from 'react';
import {NavigationContext} from '@react-navigation/native';

import {createObservable} from '../../../utils/createObservable';

const createQueue = () => createObservable({ids: []});

const QueueContext = createContext(createQueue());

/** Unlike `useIsFocused`, this also works outside a screen, where it is true. */
function useIsScreenFocused() {
    const navigation = useContext(NavigationContext);
    const subscribe = useCallback(
        listener => {
            const unsubscribers = ['focus', 'blur'].map(event =>
                navigation?.addListener(event, listener)
            );
            return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
        },
        [navigation]
    );

    return useSyncExternalStore(
        subscribe,
        () => navigation?.isFocused() ?? true
    );
}

/**
 * Mounts `children`, which hold a Modal, once the earlier Modals have closed
 * and while its screen is in front. iOS refuses to present a second Modal
 * beside the first, and the refused one's invisible view then takes every
 * touch. A Modal inside another one is presented, so it has its own queue.
 */
const ModalQueue = ({children}) => {
    const id = useId();
    const queue = useContext(QueueContext);
    const [nestedQueue] = useState(createQueue);
    const isScreenFocused = useIsScreenFocused();
    const isFirst = useSyncExternalStore(
        queue.subscribe,
        () => queue.getState().ids[0] === id
    );

    useEffect(() => {
        if (!isScreenFocused) {
            return undefined;
        }
        queue.setState({ids: [...queue.getState().ids, id]});
        return () =>
            queue.setState({
                ids: queue.getState().ids.filter(queuedId => queuedId !== id)
            });
    }, [queue, id, isScreenFocused]);

    return isFirst ? (
        <QueueContext value={nestedQueue}>{children}</QueueContext>
    ) : null;
};

export default ModalQueue;
