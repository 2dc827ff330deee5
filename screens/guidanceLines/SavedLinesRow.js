import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import useGuidanceLines from '../../hooks/useGuidanceLines';
import {Card, ListRow} from '../components';

/** Opens the lines of a field, or a job's own. It is absent while there are none. */
const SavedLinesRow = ({fieldId, jobId}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const count = useGuidanceLines({fieldId, jobId}).value?.length ?? 0;

    return (
        count > 0 && (
            <Card isFlush>
                <ListRow
                    icon="steering"
                    title={t('{{count}} guidance lines', {count})}
                    description={t('Rename or delete')}
                    onPress={() =>
                        navigation.navigate('GuidanceLines', {fieldId, jobId})
                    }
                />
            </Card>
        )
    );
};

export default SavedLinesRow;
