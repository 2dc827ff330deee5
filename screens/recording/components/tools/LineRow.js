import React from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../../../components';

/** Opens the guidance lines with `onOpen` or, between A and B, cancels A and calls `onDone`. */
const LineRow = ({controls, onOpen, onDone}) => {
    const {t} = useTranslation();

    const handleCancel = () => {
        controls.cancelA();
        onDone();
    };

    return controls.draft ? (
        <ListRow
            icon="close-circle-outline"
            title={t('Cancel point A')}
            trailing={null}
            onPress={handleCancel}
        />
    ) : (
        <ListRow
            icon="steering"
            title={t('Guidance line')}
            description={controls.line?.name ?? t('Set a line to steer by')}
            onPress={onOpen}
        />
    );
};

export default LineRow;
