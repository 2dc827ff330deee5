import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Divider, ListRow, palette, SwitchRow} from '../../../components';
import MapStyleSheet from '../../../map/MapStyleSheet';
import useIsCompact from '../../hooks/useIsCompact';
import ClearLineDialog from './ClearLineDialog';
import MapButton from './MapButton';
import MapButtonGroup from './MapButtonGroup';

/** The controls that a compact window has no room for on the map. */
const MapOptions = ({camera, guidanceControls}) => {
    const {t} = useTranslation();
    const [isDialogVisible, setIsDialogVisible] = useState(false);

    return (
        <>
            {guidanceControls.guidance && (
                <ListRow
                    icon="close"
                    title={t('Clear the A-B line')}
                    color={palette.error}
                    trailing={null}
                    onPress={() => setIsDialogVisible(true)}
                />
            )}
            <SwitchRow
                icon="navigation"
                title={t('Heading up')}
                value={camera.isHeadingUp}
                onChange={camera.toggleHeadingUp}
            />
            <Divider />
            <ClearLineDialog
                isVisible={isDialogVisible}
                onConfirm={guidanceControls.clearLine}
                onClose={() => setIsDialogVisible(false)}
            />
        </>
    );
};

const StyleButton = props => {
    const {t} = useTranslation();
    const isCompact = useIsCompact();
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    return (
        <MapButtonGroup>
            <MapButton
                icon="layers"
                label={t('Map style')}
                caption={t('Map')}
                onPress={() => setIsSheetVisible(true)}
            />
            <MapStyleSheet
                isVisible={isSheetVisible}
                onClose={() => setIsSheetVisible(false)}>
                {isCompact && <MapOptions {...props} />}
            </MapStyleSheet>
        </MapButtonGroup>
    );
};

export default StyleButton;
