import {useEffect, useState} from 'react';

import useAdapters from './useAdapters';

const MS_PER_MINUTE = 60000;

const floorToMinute = timeMs => timeMs - (timeMs % MS_PER_MINUTE);

/** The start of the current minute, in epoch milliseconds. The component renders when it changes. */
export default function useCurrentMinute() {
    const {appState, clock} = useAdapters();
    const [minuteMs, setMinuteMs] = useState(floorToMinute(clock.getTime()));

    useEffect(() => {
        let timer;
        // Timers stop while the phone is suspended, so a return to the app also updates.
        const updateMinute = () => {
            clearTimeout(timer);
            const timeMs = clock.getTime();
            setMinuteMs(floorToMinute(timeMs));
            if (appState.isActive()) {
                timer = setTimeout(
                    updateMinute,
                    MS_PER_MINUTE - (timeMs % MS_PER_MINUTE)
                );
            }
        };
        updateMinute();
        const unsubscribe = appState.subscribe(updateMinute);
        return () => {
            clearTimeout(timer);
            unsubscribe();
        };
    }, [appState, clock]);

    return minuteMs;
}
