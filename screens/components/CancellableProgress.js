import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import Button from './Button';
import ProgressBar from './ProgressBar';
import {spacing} from './theme';

const CancellableProgress = ({label, progress, onCancel}) => {
    const {t} = useTranslation();

    return (
        <View style={styles.row}>
            <View style={styles.progress}>
                <ProgressBar label={label} progress={progress} />
            </View>
            <Button variant="neutral" label={t('Cancel')} onPress={onCancel} />
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
    progress: {flex: 1}
});

export default CancellableProgress;
