import {useEffect, useState} from 'react';

const MAXIMUM_EVENT_COUNT = 4;
const VIBRATION_DURATION_MS = 1500;

/** The device's latest events, newest first, and whether it has just vibrated. */
export default function useDeviceEvents(controls) {
    const [events, setEvents] = useState([]);
    const [isVibrating, setIsVibrating] = useState(false);

    useEffect(
        () =>
            controls?.subscribeToDeviceEvents(event => {
                setEvents(previous =>
                    [event, ...previous].slice(0, MAXIMUM_EVENT_COUNT)
                );
                if (event.type === 'vibration') {
                    setIsVibrating(true);
                    setTimeout(
                        () => setIsVibrating(false),
                        VIBRATION_DURATION_MS
                    );
                }
            }),
        [controls]
    );

    return {events, isVibrating};
}
