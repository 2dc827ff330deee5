import {generateStraightDrive} from '../../../dev/drives';
import {emitFixesFromNow} from '../../../dev/sampleJobs/recordJob';
import {selectBackup} from '../../../reducers/backup_reducer';
import {hasCloudCopy} from '../../../utils/backupRules';
import {
    bringToForeground,
    getBackupState,
    recordSprayJob,
    relaunchApplication
} from '../cloud';
import {createTestField} from '../fields';

// Each version of a job or field has unique `notes`. `model.versions` holds those that the user has
// not discarded; an edit discards the version that it builds on.

const MAXIMUM_ITEM_COUNT = 4;

export const getFields = ({services}) =>
    services.documents.getCollection('field');

const getKnownCloudVersion = ({application, model, job}) => {
    const backup = selectBackup(application.store.getState(), job.id);
    return hasCloudCopy(backup)
        ? model.versionsByRevision.get(backup.cloudRevision)
        : null;
};

async function editJob({application, model, job}) {
    await application.services.jobs.updateJob(job.id, {
        notes: model.createVersion()
    });
    model.versions.delete(job.notes);
}

async function resolveConflict(context, choice) {
    const {application, device, model, job} = context;
    const {backup, jobs} = application.services;
    if ((await getBackupState(application, job.id)) !== 'conflict') {
        return;
    }
    const {cloudRevision, cloud} = await backup.readVersions(job.id);
    await backup.resolveConflict(job.id, choice, cloudRevision);
    if (choice === 'device') {
        device.requestedJobIds.add(job.id);
        model.versions.delete(cloud.job.notes);
    } else if (choice === 'cloud') {
        model.versions.delete(job.notes);
    } else {
        (await jobs.listJobs())
            .filter(({id, notes}) => id !== job.id && notes === job.notes)
            .forEach(({id}) => device.requestedJobIds.add(id));
    }
}

export const keepBothVersions = context => resolveConflict(context, 'both');

export function uploadJob({application, device, job}) {
    device.requestedJobIds.add(job.id);
    return application.services.backup.uploadJob(job.id);
}

export function setAutoBackup({application, device}, isOn) {
    device.isAutoBackupOn = isOn;
    return application.services.backup.setAutoBackup(isOn);
}

async function deleteJob(context, shouldDeleteCloudCopy) {
    const {application, device, model, job} = context;
    const {backup} = application.services;
    // As the dialog does, it checks first and promises a cloud copy only after an answer.
    const isChecked = await backup.checkCloud().then(
        () => true,
        () => false
    );
    await backup.waitUntilIdle();
    const {notes} = await application.services.jobs.getJob(job.id);
    const isBackupConfirmed =
        isChecked &&
        !shouldDeleteCloudCopy &&
        (await getBackupState(application, job.id)) === 'synced';
    if (!isBackupConfirmed) {
        model.versions.delete(notes);
    }
    if (shouldDeleteCloudCopy) {
        model.versions.delete(getKnownCloudVersion(context));
    }
    device.jobIds.delete(job.id);
    await backup.deleteJob(job.id, {shouldDeleteCloudCopy});
}

/** What a user can do on a device. `requiredItem` is the item that the action is about. */
export const ACTIONS = {
    recordJob: {
        weight: 2,
        async run({application, model, jobCount}) {
            if (jobCount < MAXIMUM_ITEM_COUNT) {
                await recordSprayJob(application, {
                    lengthM: 12,
                    notes: model.createVersion()
                });
            }
        }
    },
    editJob: {weight: 7, requiredItem: 'job', run: editJob},
    continueJob: {
        weight: 1,
        requiredItem: 'job',
        async run(context) {
            const {application, job} = context;
            await editJob(context);
            await application.services.recorder.startRecording(job.id);
            await emitFixesFromNow(
                application,
                generateStraightDrive({lengthM: 12})
            );
            await application.services.recorder.pauseRecording();
        }
    },
    finishJob: {
        weight: 3,
        requiredItem: 'job',
        run: ({application, job}) =>
            job.status !== 'finished' &&
            application.services.recorder.finishJob(job.id)
    },
    uploadJob: {weight: 7, requiredItem: 'job', run: uploadJob},
    resolveConflict: {
        weight: 6,
        requiredItem: 'job',
        run: context =>
            resolveConflict(
                context,
                context.model.pick(['device', 'cloud', 'both'])
            )
    },
    deleteJob: {
        weight: 2,
        requiredItem: 'job',
        run: context => deleteJob(context, context.model.pick([true, false]))
    },
    shareJob: {
        weight: 2,
        requiredItem: 'job',
        run: ({application, job}) =>
            application.services.backup.shareJob(job.id)
    },
    revokeLink: {
        weight: 1,
        requiredItem: 'job',
        run: ({application, job}) =>
            application.services.backup.revokeShareLink(job.id)
    },
    createField: {
        weight: 1,
        run: ({application, model}) =>
            createTestField(application.services, {
                notes: model.createVersion()
            })
    },
    editField: {
        weight: 4,
        requiredItem: 'field',
        async run({application, model, field}) {
            await getFields(application).saveDocument({
                ...field,
                notes: model.createVersion()
            });
            model.versions.delete(field.notes);
        }
    },
    deleteField: {
        weight: 1,
        requiredItem: 'field',
        async run({application, model, field}) {
            await getFields(application).deleteDocuments([field.id]);
            model.versions.delete(field.notes);
        }
    },
    backUpAll: {
        weight: 1,
        run({application, device}) {
            device.jobIds.forEach(jobId => device.requestedJobIds.add(jobId));
            device.areFieldsRequested = true;
            return application.services.backup.backUpAll();
        }
    },
    restore: {
        weight: 4,
        run: ({application}) => application.services.backup.restoreJobs()
    },
    toggleAutoBackup: {
        weight: 2,
        run: context => setAutoBackup(context, !context.device.isAutoBackupOn)
    },
    setSignal: {
        weight: 5,
        run: ({application, model}) =>
            application.adapters.network.setOnline(
                model.pick([true, true, false])
            )
    },
    injectFault: {
        weight: 4,
        run({device, model}) {
            device.fault = {
                type: model.pick(['request', 'response']),
                delay: model.pick([0, 1, 2])
            };
        }
    },
    bringToForeground: {
        weight: 3,
        run: ({application}) => bringToForeground(application)
    },
    restart: {
        weight: 2,
        async run({application, device}) {
            device.application = await relaunchApplication(application);
        }
    }
};
