import React from 'react';
import {useTranslation} from 'react-i18next';

import useUnits from '../../../hooks/useUnits';
import {formatBytes} from '../../../utils/format';
import {Dialog} from '../../components';
import {formatAreaName} from '../describeArea';

const DeleteAreaDialog = ({area, onConfirm, onClose}) => {
    const {t} = useTranslation();
    const units = useUnits();

    return (
        <Dialog
            isVisible
            title={t('Delete the {{name}}?', {
                name: formatAreaName(area, units)
            })}
            message={t(
                'This frees up to {{size}}. Your jobs stay, and so does imagery that another saved area needs.',
                {size: formatBytes(area.bytes)}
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
