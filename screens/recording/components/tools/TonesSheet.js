import React, {Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';

import useAction from '../../../../hooks/useAction';
import useServices from '../../../../hooks/useServices';
import {
    AppText,
    BottomSheet,
    Divider,
    Icon,
    ListRow,
    palette,
    spacing
} from '../../../components';

// By tone name. The titles are translation keys.
const TONE_ROWS = {
    coveredAhead: {icon: 'layers-outline', title: 'Covered ground ahead'},
    edgeAhead: {icon: 'vector-polygon', title: 'Edge of the field ahead'},
    flagAhead: {icon: 'flag-variant', title: 'Flag ahead'},
    tankLow: {icon: 'barrel-outline', title: 'Tank low'},
    gpsLost: {icon: 'crosshairs-off', title: 'GPS lost'},
    receiverLost: {icon: 'bluetooth-off', title: 'Receiver lost'},
    storageFull: {icon: 'content-save-alert-outline', title: 'Storage full'}
};

/** Plays each tone on a tap, to learn it and to set the volume. */
const TonesSheet = ({isVisible, onClose}) => {
    const {t} = useTranslation();
    const {sound} = useServices();
    const playAction = useAction(sound.playTone);

    return (
        <BottomSheet
            isFlush
            isVisible={isVisible}
            title={t('Tones')}
            onClose={onClose}>
            <AppText
                variant="small"
                color={palette.secondaryText}
                style={styles.hint}>
                {t('Tap one to hear it. They play at the volume of music.')}
            </AppText>
            {Object.entries(TONE_ROWS).map(([name, {icon, title}]) => (
                <Fragment key={name}>
                    <Divider />
                    <ListRow
                        icon={icon}
                        title={t(title)}
                        trailing={
                            <Icon name="play" color={palette.secondaryText} />
                        }
                        onPress={() => playAction.run(name)}
                    />
                </Fragment>
            ))}
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    hint: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md}
});

export default TonesSheet;
