import {useEffect} from 'react';

const TURN_STEP_DEG = 3;
const KEY_COMMANDS = {
    ArrowUp: simulator => simulator.steerVehicle(0),
    ArrowDown: simulator => simulator.stopVehicle(),
    ArrowLeft: simulator => simulator.steerVehicle(-TURN_STEP_DEG),
    ArrowRight: simulator => simulator.steerVehicle(TURN_STEP_DEG)
};

/** Steers with the arrow keys, whether the panel or the device has the focus. */
export default function useKeyboardSteering({simulator, deviceWindow}) {
    useEffect(() => {
        const handleKeyDown = event => {
            if (
                KEY_COMMANDS[event.key] &&
                !event.target.matches('input, textarea')
            ) {
                event.preventDefault();
                KEY_COMMANDS[event.key](simulator);
            }
        };
        const targets = [window, deviceWindow];
        targets.forEach(target =>
            target.addEventListener('keydown', handleKeyDown)
        );
        return () =>
            targets.forEach(target =>
                target.removeEventListener('keydown', handleKeyDown)
            );
    }, [simulator, deviceWindow]);
}
