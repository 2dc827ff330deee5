import {useState, useSyncExternalStore} from 'react';
import Glyph from './Glyph';
import Outbox from './Outbox';
import PanelButton from './PanelButton';

const EVENT_ICONS = {
    vibration: 'vibrate',
    tone: 'volume-high',
    share: 'export-variant',
    link: 'open-in-new',
    settings: 'cog-outline'
};

const DataSection = ({controls, events}) => {
    const {recorder} = controls.services;
    const {recordingJobId} = useSyncExternalStore(
        recorder.subscribe,
        recorder.getState
    );
    const [isLoading, setIsLoading] = useState(false);
    const [loadError, setLoadError] = useState(null);

    const handleLoadSampleJobs = async () => {
        setIsLoading(true);
        setLoadError(null);
        try {
            await controls.loadSampleJobs();
        } catch (error) {
            setLoadError(`Sample jobs were not recorded: ${error.message}`);
        } finally {
            setIsLoading(false);
        }
    };

    const handleReset = () => {
        const question = 'Erase all jobs, maps and settings of the preview?';
        // eslint-disable-next-line no-alert
        if (window.confirm(question)) {
            controls.resetDevice();
        }
    };

    return (
        <section>
            <h2>Data</h2>
            <div className="button-row">
                <PanelButton
                    icon="database-plus-outline"
                    label={isLoading ? 'Recording…' : 'Sample jobs'}
                    disabled={isLoading || recordingJobId !== null}
                    onClick={handleLoadSampleJobs}
                />
                <Outbox controls={controls} />
                <PanelButton
                    icon="restore"
                    label="Reset"
                    variant="danger"
                    onClick={handleReset}
                />
            </div>
            {loadError && (
                <p className="error" role="alert">
                    {loadError}
                </p>
            )}
            <ul className="events" aria-label="Device events">
                {events.map(({type, text, url}, index) => (
                    <li key={index}>
                        <Glyph name={EVENT_ICONS[type]} />
                        {text}
                        {url && (
                            <a href={url} target="_blank" rel="noreferrer">
                                {url}
                            </a>
                        )}
                    </li>
                ))}
            </ul>
        </section>
    );
};

export default DataSection;
