import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {OUTLINE_QUERY} from '../../hooks/jobQueries';
import useQuery from '../../hooks/useQuery';
import {
    AppText,
    Button,
    FieldIllustration,
    palette,
    ProgressBar,
    spacing
} from '../components';
import CoverageSvg from '../map/CoverageSvg';

/** The job's coverage, filling its parent, with CoverageSvg's `trackLines` and overlay. */
const JobMap = ({jobId, trackLines, renderOverlay}) => {
    const {t} = useTranslation();
    const {
        value: outline,
        status,
        progress,
        retry
    } = useQuery(OUTLINE_QUERY, jobId);

    if (
        outline &&
        (outline.covered.length > 0 || outline.boundary || trackLines)
    ) {
        return (
            <CoverageSvg
                outline={outline}
                trackLines={trackLines}
                renderOverlay={renderOverlay}
                style={styles.map}
            />
        );
    }

    return (
        <View style={styles.placeholder}>
            {status === 'loading' && progress > 0 && (
                <View style={styles.progress}>
                    <ProgressBar
                        label={t('Drawing the map')}
                        progress={progress}
                    />
                </View>
            )}
            {status === 'failed' && (
                <>
                    <AppText style={styles.message}>
                        {t('The map could not be drawn. The drive is saved.')}
                    </AppText>
                    <Button
                        variant="outline"
                        label={t('Try again')}
                        onPress={retry}
                    />
                </>
            )}
            {status === 'ready' && (
                <>
                    <FieldIllustration />
                    <AppText variant="strong">{t('Nothing recorded')}</AppText>
                </>
            )}
        </View>
    );
};

const styles = StyleSheet.create({
    map: {flex: 1},
    placeholder: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: spacing.lg,
        backgroundColor: palette.card
    },
    progress: {alignSelf: 'stretch'},
    message: {textAlign: 'center'}
});

export default JobMap;
