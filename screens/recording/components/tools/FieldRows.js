import React from 'react';
import {useTranslation} from 'react-i18next';

import {formatDate} from '../../../../utils/time';
import {Divider, SwitchRow} from '../../../components';

/** The switches for the layers of the job's field, each followed by a divider. */
const FieldRows = ({fieldLayers}) => {
    const {t} = useTranslation();
    const {previousJob} = fieldLayers;

    return (
        <>
            <SwitchRow
                icon="texture-box"
                title={t('What is left')}
                description={t('In pink on the map')}
                value={fieldLayers.isRemainingVisible}
                onChange={fieldLayers.setIsRemainingVisible}
            />
            <Divider />
            {previousJob && (
                <>
                    <SwitchRow
                        icon="history"
                        title={t('Previous job')}
                        description={`${formatDate(
                            previousJob.lastDate,
                            0
                        )} · ${previousJob.name}`}
                        value={fieldLayers.isPreviousJobVisible}
                        onChange={fieldLayers.togglePreviousJob}
                    />
                    <Divider />
                </>
            )}
        </>
    );
};

export default FieldRows;
