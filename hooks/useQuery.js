import {useEffect, useState} from 'react';
import {useIsFocused} from '@react-navigation/native';

import {logError} from '../utils/logError';
import useServices from './useServices';

const LOADING = {value: null, status: 'loading'};

/**
 * @typedef {object} Query
 * @property {Function} read `(services, argument, {onProgress}) => Promise`
 * @property {Function} [subscribe] `(services, argument, listener) => unsubscribe`;
 *     calls `listener` when the value is outdated
 * @property {boolean} [keepsPreviousValue] shows the value of the previous
 *     argument while that of the next one loads, as a search does
 */

/**
 * The one way in which screens read stored data. It reads again after each
 * change, and the previous value stays until the next one arrives. A screen
 * reads nothing while another is in front, and reads again on focus.
 *
 * @param {Query} query a module constant
 * @param [argument] a primitive, or an object with a stable identity
 * @returns `{value, status: 'loading'|'ready'|'failed', progress, retry}`
 */
export default function useQuery(query, argument) {
    const services = useServices();
    const isFocused = useIsFocused();
    const [result, setResult] = useState(null);
    const [progress, setProgress] = useState(0);
    const [attemptCount, setAttemptCount] = useState(0);

    useEffect(() => {
        if (!isFocused) {
            return undefined;
        }
        let latestRequestId = 0;

        const readValue = async () => {
            const requestId = ++latestRequestId;
            try {
                const value = await query.read(services, argument, {
                    onProgress: setProgress
                });
                if (requestId === latestRequestId) {
                    setResult({argument, value, status: 'ready'});
                }
            } catch (error) {
                if (requestId === latestRequestId) {
                    logError(
                        `The query for ${JSON.stringify(argument)} failed`,
                        error
                    );
                    setResult({argument, value: null, status: 'failed'});
                }
            }
        };

        readValue();
        const unsubscribe = query.subscribe?.(services, argument, readValue);
        return () => {
            latestRequestId = -1;
            unsubscribe?.();
        };
    }, [services, query, argument, isFocused, attemptCount]);

    const isCurrent =
        result && (query.keepsPreviousValue || result.argument === argument);
    const {value, status} = isCurrent ? result : LOADING;

    return {
        value,
        status,
        progress,
        retry: () => setAttemptCount(count => count + 1)
    };
}
