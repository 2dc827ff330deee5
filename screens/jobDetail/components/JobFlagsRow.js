import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import useJobFlags from '../../../hooks/useJobFlags';
import {Card, ListRow} from '../../components';

/** Opens the job's own flags. Those of a field are on the field's screen. */
const JobFlagsRow = ({jobId}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const count = useJobFlags({id: jobId}).value?.length ?? 0;

    return (
        count > 0 && (
            <Card isFlush>
                <ListRow
                    icon="flag-variant"
                    title={t('{{count}} flags', {count})}
                    description={t('See where, or add a note')}
                    onPress={() => navigation.navigate('JobFlags', {jobId})}
                />
            </Card>
        )
    );
};

export default JobFlagsRow;
