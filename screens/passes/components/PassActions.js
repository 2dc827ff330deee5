import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button, spacing} from '../../components';
import {inspectRange} from '../selection';

/** What can be done with a pass, or with `range` once a part of it is selected. */
const PassActions = ({pass, range, onExclude, onRemove, onRestore}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    if (pass.isRecording) {
        return (
            <Button
                variant="outline"
                label={t('Done')}
                onPress={navigation.goBack}
            />
        );
    }
    if (pass.isExcluded) {
        return (
            <Button
                icon="undo"
                label={t('Include this pass')}
                onPress={() => onExclude(false)}
            />
        );
    }
    if (!range) {
        return (
            <Button
                variant="outline"
                icon="eye-off-outline"
                label={t('Exclude this pass')}
                onPress={() => onExclude(true)}
            />
        );
    }

    const {canRemove, canRestore} = inspectRange(range, pass.removedRanges);

    return (
        <View style={styles.row}>
            {canRestore && (
                <Button
                    variant={canRemove ? 'outline' : 'primary'}
                    icon="undo"
                    label={canRemove ? t('Restore') : t('Restore this part')}
                    onPress={() => onRestore(range)}
                    style={styles.button}
                />
            )}
            {canRemove && (
                <Button
                    icon="content-cut"
                    label={canRestore ? t('Remove') : t('Remove this part')}
                    onPress={() => onRemove(range)}
                    style={styles.button}
                />
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', gap: spacing.sm},
    button: {flex: 1}
});

export default PassActions;
