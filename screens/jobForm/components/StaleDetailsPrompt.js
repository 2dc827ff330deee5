import React from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, Button, FormRow} from '../../components';
import {
    clearStaleDetails,
    confirmDetails,
    listStaleMembers
} from '../linkedDetails';

/** Asks whether the details of `link` still apply after its name changed in `values`. */
const StaleDetailsPrompt = ({values, link, onChange}) => {
    const {t} = useTranslation();
    const members = listStaleMembers(values, link);

    if (members.length === 0) {
        return null;
    }
    const describeDetail = member =>
        t(link.detailLabels[member], {value: values[member]});

    return (
        <Banner
            tone="warning"
            icon="help-circle-outline"
            title={t('Keep the details of {{name}}?', {
                name: values.ownerNames[members[0]].trim()
            })}
            message={members.map(describeDetail).join('\n')}>
            <FormRow>
                <Button
                    variant="outline"
                    label={t('Keep')}
                    onPress={() => onChange(confirmDetails(values, link))}
                />
                <Button
                    variant="outline"
                    label={t('Clear')}
                    onPress={() => onChange(clearStaleDetails(values, link))}
                />
            </FormRow>
        </Banner>
    );
};

export default StaleDetailsPrompt;
