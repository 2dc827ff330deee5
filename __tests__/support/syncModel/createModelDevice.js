import axios, {AxiosError} from 'axios';
import {gunzipSync, strFromU8} from 'fflate';

/**
 * One device of the model, whose requests can fail and are logged.
 *
 * @param launchDevice `httpAdapter => application`, signed in
 * @param versionsByRevision receives the `notes` of each job revision that the server stores
 */
export async function createModelDevice({
    launchDevice,
    httpAdapter,
    versionsByRevision
}) {
    const sendRequest = axios.getAdapter(httpAdapter);
    const device = {
        isAutoBackupOn: false,
        jobIds: new Set(),
        /** The jobs whose upload the user has asked for, and whether that covers the fields. */
        requestedJobIds: new Set(),
        areFieldsRequested: false,
        /** `{jobId, isConfirmed, isAutoBackupOn}` for each upload; `jobId` is null for fields. */
        uploads: [],
        /** `{type: 'request'|'response', delay}`: loses that part of the request after `delay` others. */
        fault: null
    };

    function takeFaultType() {
        if (!device.fault || device.fault.delay-- > 0) {
            return null;
        }
        const {type} = device.fault;
        device.fault = null;
        return type;
    }

    async function sendLoggedRequest(config) {
        const job =
            config.method === 'put'
                ? JSON.parse(strFromU8(gunzipSync(new Uint8Array(config.data))))
                      .job
                : null;
        const upload = {
            jobId: job?.id ?? null,
            isAutoBackupOn: device.isAutoBackupOn
        };
        if (job || config.url === '/documents/write') {
            device.uploads.push(upload);
        }
        const faultType = takeFaultType();
        if (faultType !== 'request') {
            const response = await sendRequest(config);
            if (job) {
                versionsByRevision.set(
                    JSON.parse(response.data).revision,
                    job.notes
                );
            }
            if (faultType !== 'response') {
                upload.isConfirmed = true;
                return response;
            }
        }
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }

    device.application = await launchDevice(sendLoggedRequest);
    return device;
}
