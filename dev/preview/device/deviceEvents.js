import {createEmitter} from '../../../utils/createEmitter';
import {findToneName} from '../../fakes/audio';

const getFileName = path => path.split('/').at(-1);

function downloadSharedFile(files, {path, mimeType}) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(
        new Blob([files.readFile(path)], {type: mimeType})
    );
    anchor.download = getFileName(path);
    anchor.click();
}

function observeCalls(adapter, methodName, listener) {
    const method = adapter[methodName];
    adapter[methodName] = argument => {
        listener(argument);
        return method(argument);
    };
}

/**
 * Reports what the app asks of the phone as `{type, text, url?}` events, and
 * turns a shared file into a browser download. Returns the subscribe function.
 */
export function observeDeviceEvents({
    audio,
    files,
    links,
    permissions,
    share,
    vibration
}) {
    const {emit, subscribe} = createEmitter();

    observeCalls(vibration, 'vibrate', () =>
        emit({type: 'vibration', text: 'Vibrated'})
    );
    observeCalls(audio, 'playNotes', notes =>
        emit({type: 'tone', text: `Played ${findToneName(notes)}`})
    );
    observeCalls(share, 'shareFile', file => {
        downloadSharedFile(files, file);
        emit({type: 'share', text: `Shared ${getFileName(file.path)}`});
    });
    observeCalls(share, 'shareUrl', ({url}) =>
        emit({type: 'share', text: 'Shared', url})
    );
    observeCalls(links, 'openUrl', url =>
        emit({type: 'link', text: 'Opened', url})
    );
    observeCalls(permissions, 'openAppSettings', () =>
        emit({type: 'settings', text: 'Opened the app settings'})
    );
    observeCalls(permissions, 'openLocationSettings', () =>
        emit({type: 'settings', text: 'Opened the location settings'})
    );
    return subscribe;
}
