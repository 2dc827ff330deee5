import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {estimateFreedBytes} from '../../../geometry/offlineAreas';
import useUnits from '../../../hooks/useUnits';
import {selectOfflineAreas} from '../../../reducers/offline_maps_reducer';
import {formatBytes} from '../../../utils/format';
import {Dialog} from '../../components';
import {formatAreaName} from '../describeArea';

const DeleteAreaDialog = ({area, onConfirm, onClose}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const freedBytes = estimateFreedBytes(
        area,
        useSelector(selectOfflineAreas)
    );

    return (
        <Dialog
            isVisible
            title={t('Delete the {{name}}?', {
                name: formatAreaName(area, units)
            })}
            message={t(
                'This frees about {{size}}. Your jobs stay, and so does imagery that another saved area needs.',
                {size: formatBytes(freedBytes)}
            )}
            onClose={onClose}
            actions={[
                {
                    label: t('Delete area'),
                    variant: 'danger',
                    onPress: onConfirm
                },
                {label: t('Keep it'), variant: 'neutral', onPress: onClose}
            ]}
        />
    );
};

export default DeleteAreaDialog;
