import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import useQuery from '../../../hooks/useQuery';
import {Card, ListRow} from '../../components';
import AttachJobsSheet from './AttachJobsSheet';

const JOBS_INSIDE_QUERY = {
    read: ({jobs}, field) => jobs.listJobsInside(field),
    subscribe: ({jobs}, field, listener) => jobs.subscribe(listener),
    keepsPreviousValue: true
};

/** Offers the jobs without a field that lie inside this one. */
const EarlierJobsOffer = ({field}) => {
    const {t} = useTranslation();
    const jobs = useQuery(JOBS_INSIDE_QUERY, field).value ?? [];
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    return (
        <>
            {jobs.length > 0 && (
                <Card isFlush>
                    <ListRow
                        icon="link-variant-plus"
                        title={t('{{count}} earlier jobs lie inside', {
                            count: jobs.length
                        })}
                        description={t('Attach to this field’s history')}
                        onPress={() => setIsSheetVisible(true)}
                    />
                </Card>
            )}
            {isSheetVisible && (
                <AttachJobsSheet
                    field={field}
                    jobs={jobs}
                    onClose={() => setIsSheetVisible(false)}
                />
            )}
        </>
    );
};

export default EarlierJobsOffer;
