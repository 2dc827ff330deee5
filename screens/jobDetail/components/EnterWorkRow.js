import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Card, ListRow} from '../../components';

/** For a job without passes, whose work may have been done without the phone. */
const EnterWorkRow = ({job}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    return (
        !job.enteredWork && (
            <Card isFlush>
                <ListRow
                    icon="square-edit-outline"
                    title={t('Done without this phone?')}
                    description={t('Enter the date, times and area by hand')}
                    onPress={() =>
                        navigation.navigate('JobForm', {
                            jobId: job.id,
                            isEntered: true
                        })
                    }
                />
            </Card>
        )
    );
};

export default EnterWorkRow;
