import {useEffect, useRef, useState} from 'react';
import Glyph from './Glyph';

const BEZEL_PX = 12;
const DEVICE_URL = `device.html${window.location.search}`;

// Only the first launch gets `?link=`; a reload must not deliver it again.
function removeLinkParameter(targetWindow) {
    const url = new URL(targetWindow.location.href);
    url.searchParams.delete('link');
    targetWindow.history.replaceState(null, '', url);
}

const DeviceFrame = ({width, height, isVibrating, onControlsChange}) => {
    const areaRef = useRef(null);
    const iframeRef = useRef(null);
    const [area, setArea] = useState({width, height});
    const scale = Math.min(
        1,
        area.width / (width + 2 * BEZEL_PX),
        area.height / (height + 2 * BEZEL_PX)
    );

    useEffect(() => {
        const observer = new ResizeObserver(([{contentRect}]) =>
            setArea(contentRect)
        );
        observer.observe(areaRef.current);
        return () => observer.disconnect();
    }, []);

    useEffect(() => {
        const iframe = iframeRef.current;
        const handleReady = () => {
            const deviceWindow = iframe.contentWindow;
            [window, deviceWindow].forEach(removeLinkParameter);
            deviceWindow.addEventListener('pagehide', () =>
                onControlsChange(null)
            );
            onControlsChange({...deviceWindow.swathline, deviceWindow});
        };
        iframe.addEventListener('deviceready', handleReady);
        return () => iframe.removeEventListener('deviceready', handleReady);
    }, [onControlsChange]);

    return (
        <div className="device-area" ref={areaRef}>
            <div
                className={isVibrating ? 'device vibrating' : 'device'}
                style={{
                    transform: `translate(-50%, -50%) scale(${scale})`,
                    padding: BEZEL_PX
                }}>
                <iframe
                    ref={iframeRef}
                    title="Swathline"
                    src={DEVICE_URL}
                    width={width}
                    height={height}
                />
            </div>
            {isVibrating && (
                <div className="vibration-badge" role="status">
                    <Glyph name="vibrate" /> Vibrating
                </div>
            )}
        </div>
    );
};

export default DeviceFrame;
