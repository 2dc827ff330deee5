import {ApplicationError} from '../../utils/ApplicationError';

/** Resolves with the location state's fix as soon as it has a current one. */
export function waitForFix({getState, subscribe}, timeoutMs) {
    let timer;
    let unsubscribe;
    return new Promise((resolve, reject) => {
        const staleFix = getState().signal === 'lost' ? getState().fix : null;
        const checkState = ({fix}) => {
            if (fix && fix !== staleFix) {
                resolve(fix);
            }
        };
        timer = setTimeout(() => {
            const message = `No fix arrived within ${timeoutMs} ms`;
            reject(new ApplicationError('locationTimeout', message));
        }, timeoutMs);
        unsubscribe = subscribe(checkState);
        checkState(getState());
    }).finally(() => {
        clearTimeout(timer);
        unsubscribe();
    });
}
