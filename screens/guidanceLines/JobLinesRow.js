import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import useGuidanceLines from '../../hooks/useGuidanceLines';
import {Card, ListRow} from '../components';

/** Opens the job's own lines. Those of a field are on the field's screen. */
const JobLinesRow = ({jobId}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const count = useGuidanceLines({jobId}).value?.length ?? 0;

    return (
        count > 0 && (
            <Card isFlush>
                <ListRow
                    icon="steering"
                    title={t('{{count}} guidance lines', {count})}
                    description={t('Rename or delete')}
                    onPress={() =>
                        navigation.navigate('GuidanceLines', {jobId})
                    }
                />
            </Card>
        )
    );
};

export default JobLinesRow;
