import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {palette, radii, spacing} from '../../../components';
import {selectFieldTotal} from '../../../driving/selectors';

/** The share of the job's field that is covered. */
const FieldProgressBar = ({job, style}) => {
    const {t} = useTranslation();
    const percent = useSelector(state =>
        Math.floor(100 * selectFieldTotal(state, job, 'coveredShare'))
    );

    return (
        <View
            accessible
            role="progressbar"
            aria-label={t('{{name}} covered', {name: job.field.name})}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, style]}>
            <View style={[styles.fill, {width: `${percent}%`}]} />
        </View>
    );
};

const styles = StyleSheet.create({
    track: {
        height: spacing.xs + 2,
        borderRadius: radii.pill,
        backgroundColor: palette.overlayInactive,
        overflow: 'hidden'
    },
    fill: {height: '100%', backgroundColor: palette.overlayProgress}
});

export default FieldProgressBar;
