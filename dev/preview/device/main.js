import './device.css';
import {createRoot} from 'react-dom/client';
import App from '../../../App';
import {createApplication} from '../../../createApplication';
import {createBrowserAdapters} from './createBrowserAdapters';
import {createControls} from './createControls';
import {openPersistence} from './persistence';
import {readSettings} from './settings';
import {mountSystemBars, setTextScale} from './systemBars';

async function startDevice() {
    const settings = readSettings();
    const persistence = await openPersistence(settings);
    const [adapters] = await Promise.all([
        createBrowserAdapters(settings, persistence),
        // A phone has its fonts before the first layout.
        ...[...document.fonts].map(font => font.load())
    ]);
    adapters.links.setInitialUrl(settings.link);
    mountSystemBars(adapters.network);
    setTextScale(settings.textScale);

    const application = createApplication(adapters);
    window.swathline = createControls({application, settings, persistence});
    createRoot(document.getElementById('root')).render(
        <App application={application} />
    );
    await application.launchServices();
    window.frameElement?.dispatchEvent(new Event('deviceready'));
}

startDevice();
