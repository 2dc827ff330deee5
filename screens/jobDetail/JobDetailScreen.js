import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import useJob from '../../hooks/useJob';
import {PASSES_QUERY} from '../../hooks/jobQueries';
import useQuery from '../../hooks/useQuery';
import BackupStatus from '../backup/BackupStatus';
import DeleteJobDialog from '../backup/DeleteJobDialog';
import {MapScreen, Screen, SectionHeading} from '../components';
import SavedLinesRow from '../guidanceLines/SavedLinesRow';
import RecordingBanner from '../jobs/RecordingBanner';
import JobRecordDetails from '../record/JobRecordDetails';
import EnteredWorkCard from './components/EnteredWorkCard';
import EnterWorkRow from './components/EnterWorkRow';
import FinishOffers from './components/FinishOffers';
import JobActions from './components/JobActions';
import JobFieldCard from './components/JobFieldCard';
import JobFlagsRow from './components/JobFlagsRow';
import JobFooter from './components/JobFooter';
import JobImplementCard from './components/JobImplementCard';
import JobMap from '../jobs/JobMap';
import JobTotalsCard from './components/JobTotalsCard';
import JobUnavailable from '../jobs/JobUnavailable';
import NoEntryBanner from './components/NoEntryBanner';
import PassList from './components/PassList';
import RepeatJobButton from './components/RepeatJobButton';
import ShutoffOffer from './components/ShutoffOffer';
import ShutoffSetting from './components/ShutoffSetting';

const JobDetailScreen = ({navigation, route}) => {
    const {t} = useTranslation();
    const {jobId, hasJustFinished = false} = route.params;
    const {job, status, retry} = useJob(jobId);
    const passes = useQuery(PASSES_QUERY, jobId).value;
    const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

    if (!job) {
        return <JobUnavailable status={status} onRetry={retry} />;
    }

    // Closes every screen of the job, back to the list or the field that opened it.
    const handleDeleted = () => {
        const {routes} = navigation.getState();
        const firstIndex = routes.findIndex(
            ({params}) => params?.jobId === jobId
        );
        navigation.pop(routes.length - firstIndex);
    };

    const Layout = job.enteredWork ? Screen : MapScreen;

    return (
        <Layout
            title={job.name}
            map={
                <>
                    <JobMap jobId={jobId} />
                    <ShutoffOffer job={job} />
                </>
            }
            onBack={navigation.goBack}
            action={{
                icon: 'trash-can-outline',
                label: t('Delete'),
                onPress: () => setIsDeleteDialogVisible(true)
            }}
            footer={<JobFooter job={job} />}>
            {passes && <NoEntryBanner job={job} passes={passes} />}
            <RecordingBanner exceptJobId={jobId} />
            {job.enteredWork ? (
                <EnteredWorkCard job={job} />
            ) : (
                <JobTotalsCard job={job} />
            )}
            {hasJustFinished && passes && (
                <FinishOffers
                    job={job}
                    passes={passes}
                    onDismiss={() =>
                        navigation.setParams({hasJustFinished: false})
                    }
                />
            )}
            {job.field && <JobFieldCard job={job} />}
            <JobActions job={job} />
            <BackupStatus job={job} />
            {job.status === 'finished' && (
                <RepeatJobButton job={job} variant="outline" />
            )}
            {passes?.length === 0 && <EnterWorkRow job={job} />}
            <JobFlagsRow jobId={jobId} />
            <SavedLinesRow jobId={jobId} />
            {passes && <JobRecordDetails job={job} passes={passes} />}
            {(job.implement || job.pointCount > 0) && (
                <SectionHeading>{t('Implement')}</SectionHeading>
            )}
            {job.implement && <JobImplementCard job={job} />}
            {job.pointCount > 0 && <ShutoffSetting job={job} />}
            {passes && <PassList jobId={jobId} passes={passes} />}
            {job.status !== 'finished' && (
                <RepeatJobButton job={job} variant="plain" />
            )}
            <DeleteJobDialog
                job={job}
                isVisible={isDeleteDialogVisible}
                onClose={() => setIsDeleteDialogVisible(false)}
                onDeleted={handleDeleted}
            />
        </Layout>
    );
};

export default JobDetailScreen;
