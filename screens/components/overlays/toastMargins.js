import {useCallback} from 'react';
import {useFocusEffect} from '@react-navigation/native';

import {createObservable} from '../../../utils/createObservable';

export const toastMargins = createObservable({margins: null});

/** Keeps toasts within the `top`, `left` and `right` of `margins` while this screen is in front. */
export function useToastMargins(margins) {
    useFocusEffect(
        useCallback(() => {
            toastMargins.setState({margins});
            return () => toastMargins.setState({margins: null});
        }, [margins])
    );
}
