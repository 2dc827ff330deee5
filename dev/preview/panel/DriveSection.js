import {useState, useSyncExternalStore} from 'react';
import {parseTrack} from '../../replay/parseTrack';
import ChoiceGroup from './ChoiceGroup';
import DriveStatus from './DriveStatus';
import Glyph from './Glyph';
import PanelButton from './PanelButton';
import useKeyboardSteering from './useKeyboardSteering';

const SPEED_OPTIONS = [
    {value: 2, label: '4.5 mph'},
    {value: 3.5, label: '8 mph'},
    {value: 5, label: '11 mph'},
    {value: 8, label: '18 mph'}
];
const TIME_SCALE_OPTIONS = [1, 5, 20, 100].map(value => ({
    value,
    label: `${value}×`
}));

const DriveSection = ({controls}) => {
    const {simulator} = controls;
    const simulatorState = useSyncExternalStore(
        simulator.subscribe,
        simulator.getState
    );
    const [trackError, setTrackError] = useState(null);
    useKeyboardSteering(controls);

    const handleTrackChange = async ({target}) => {
        const [file] = target.files;
        try {
            simulator.playTrack(file.name, parseTrack(await file.text()));
            setTrackError(null);
        } catch (error) {
            setTrackError(`${file.name}: ${error.message}`);
        }
        // Lets the same file be chosen again.
        target.value = '';
    };

    return (
        <section>
            <h2>Drive</h2>
            <DriveStatus controls={controls} simulatorState={simulatorState} />
            <div className="button-row">
                <PanelButton
                    icon="tractor-variant"
                    label="Drive field"
                    variant="primary"
                    onClick={controls.playField}
                />
                <PanelButton
                    icon="road-variant"
                    label="Drive road"
                    onClick={controls.playRoad}
                />
                <label className="button">
                    <Glyph name="file-delimited-outline" />
                    Track CSV
                    <input
                        type="file"
                        accept=".csv"
                        onChange={handleTrackChange}
                    />
                </label>
            </div>
            {trackError && (
                <p className="error" role="alert">
                    {trackError}
                </p>
            )}
            <p className="hint">
                Or steer: <kbd>↑</kbd> go <kbd>←</kbd> <kbd>→</kbd> turn{' '}
                <kbd>↓</kbd> stop
            </p>
            <ChoiceGroup
                label="Speed"
                options={SPEED_OPTIONS}
                value={simulatorState.speedMps}
                onChange={simulator.setSpeed}
            />
            <ChoiceGroup
                label="Time scale"
                options={TIME_SCALE_OPTIONS}
                value={simulatorState.timeScale}
                onChange={simulator.setTimeScale}
            />
        </section>
    );
};

export default DriveSection;
