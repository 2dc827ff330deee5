import {useState} from 'react';
import ConditionsSection from './ConditionsSection';
import DataSection from './DataSection';
import DeviceFrame from './DeviceFrame';
import DeviceToolbar, {DEVICE_SIZES} from './DeviceToolbar';
import DriveSection from './DriveSection';
import useDeviceEvents from './useDeviceEvents';

const Preview = () => {
    // The device page's `window.swathline`; each reload of it brings a new one.
    const [controls, setControls] = useState(null);
    const [sizeName, setSizeName] = useState('phone');
    const [isLandscape, setIsLandscape] = useState(false);
    const {events, isVibrating} = useDeviceEvents(controls);
    const {width, height} = DEVICE_SIZES[sizeName];

    return (
        <>
            <main className="stage">
                <DeviceToolbar
                    sizeName={sizeName}
                    onSizeChange={setSizeName}
                    onRotate={() => setIsLandscape(!isLandscape)}
                />
                <DeviceFrame
                    width={isLandscape ? height : width}
                    height={isLandscape ? width : height}
                    isVibrating={isVibrating}
                    onControlsChange={setControls}
                />
            </main>
            <aside className="panel" aria-label="Simulator">
                <header>
                    <h1>Swathline preview</h1>
                    <p>The real app on a simulated phone.</p>
                </header>
                {controls && (
                    <>
                        <DriveSection controls={controls} />
                        <ConditionsSection controls={controls} />
                        <DataSection controls={controls} events={events} />
                    </>
                )}
            </aside>
        </>
    );
};

export default Preview;
