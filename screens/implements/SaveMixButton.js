import React from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {MIXES_QUERY} from '../../hooks/implementQueries';
import useQuery from '../../hooks/useQuery';
import {hasSameMixContents, pickMixContents} from '../../utils/implement';
import {AppText, Button, palette} from '../components';

/** Offers to save the products of `details`, a job's, as a mix, or names the mix that has them. */
const SaveMixButton = ({details}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const mixes = useQuery(MIXES_QUERY).value;

    if (!mixes || !details.products.some(product => product.name)) {
        return null;
    }
    const savedMix = mixes.find(mix => hasSameMixContents(mix, details));

    return savedMix ? (
        <AppText variant="small" color={palette.secondaryText}>
            {t('Saved as the mix “{{name}}”', {name: savedMix.name})}
        </AppText>
    ) : (
        <Button
            variant="outline"
            icon="flask-outline"
            label={t('Save as a mix')}
            onPress={() =>
                navigation.navigate('MixForm', {
                    contents: pickMixContents(details)
                })
            }
        />
    );
};

export default SaveMixButton;
