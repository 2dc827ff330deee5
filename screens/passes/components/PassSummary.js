import React from 'react';
import {useTranslation} from 'react-i18next';

import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import {AppText, Banner, Card, palette} from '../../components';
import {describePass} from '../describePass';

/** When the pass was driven and what it counts for, with the notice of an edit. */
const PassSummary = ({pass}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const description = describePass(pass, units);

    if (pass.isRecording) {
        return (
            <Banner
                title={description}
                message={t(
                    'This pass is still recording. Pause the job to edit it.'
                )}
            />
        );
    }
    if (pass.isExcluded) {
        return (
            <Banner
                tone="warning"
                icon="eye-off-outline"
                title={t('Excluded from totals and exports')}
                message={t(
                    '{{description}}. The drive is kept, so you can include it again.',
                    {description}
                )}
            />
        );
    }

    return (
        <Card>
            <AppText variant="strong">
                {t('Adds {{area}}', {area: formatArea(pass.areaM2, units)})}
                <AppText
                    variant="small"
                    color={palette.secondaryText}>{`\n${description}`}</AppText>
            </AppText>
        </Card>
    );
};

export default PassSummary;
