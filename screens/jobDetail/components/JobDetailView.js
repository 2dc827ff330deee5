import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {PASSES_QUERY} from '../../../hooks/jobQueries';
import useQuery from '../../../hooks/useQuery';
import BackupStatus from '../../backup/BackupStatus';
import DeleteJobDialog from '../../backup/DeleteJobDialog';
import {MapScreen, Screen, SectionHeading} from '../../components';
import SavedLinesRow from '../../guidanceLines/SavedLinesRow';
import RecordingBanner from '../../jobs/RecordingBanner';
import JobRecordDetails from '../../record/JobRecordDetails';
import useShutoffOffer from '../hooks/useShutoffOffer';
import EnteredWorkCard from './EnteredWorkCard';
import EnterWorkRow from './EnterWorkRow';
import FinishOffers from './FinishOffers';
import JobActions from './JobActions';
import JobFieldCard from './JobFieldCard';
import JobFlagsRow from './JobFlagsRow';
import JobFooter from './JobFooter';
import JobImplementCard from './JobImplementCard';
import JobMap from '../../jobs/JobMap';
import JobTotalsCard from './JobTotalsCard';
import NoEntryBanner from './NoEntryBanner';
import PassList from './PassList';
import RepeatJobButton from './RepeatJobButton';
import ShutoffOffer from './ShutoffOffer';
import ShutoffSetting from './ShutoffSetting';
import ShutoffSheet from './ShutoffSheet';

const JobDetailView = ({job, hasJustFinished, navigation}) => {
    const {t} = useTranslation();
    const jobId = job.id;
    const passes = useQuery(PASSES_QUERY, jobId).value;
    // A rotation remounts `map`, so the offer's state and sheet are kept out of it.
    const shutoffOffer = useShutoffOffer(job);
    const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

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
                    <ShutoffOffer offer={shutoffOffer} />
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
            <ShutoffSheet job={job} offer={shutoffOffer} />
            <DeleteJobDialog
                job={job}
                isVisible={isDeleteDialogVisible}
                onClose={() => setIsDeleteDialogVisible(false)}
                onDeleted={handleDeleted}
            />
        </Layout>
    );
};

export default JobDetailView;
