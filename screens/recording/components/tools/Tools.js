import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectPreferences} from '../../../../reducers/preferences_reducer';
import {BottomSheet, Divider, ListRow, SwitchRow} from '../../../components';
import {MAP_STYLES} from '../../../map/mapStyles';
import MapStyleSheet from '../../../map/MapStyleSheet';
import EdgeSheet from './EdgeSheet';
import FieldRows from './FieldRows';
import LineRow from './LineRow';
import LinesSheet from './LinesSheet';
import SoundRows from './SoundRows';
import TonesSheet from './TonesSheet';
import ZoomRow from './ZoomRow';

/** The Tools sheet, and the sheets that its rows open in its place. */
const Tools = ({isVisible, onClose, camera, guidanceControls, fieldLayers}) => {
    const {t} = useTranslation();
    const mapStyle = useSelector(state => selectPreferences(state).mapStyle);
    const [overlayName, setOverlayName] = useState(null);
    const closeOverlay = () => setOverlayName(null);

    const openOverlay = name => {
        onClose();
        setOverlayName(name);
    };

    return (
        <>
            <BottomSheet
                isFlush
                isVisible={isVisible}
                title={t('Tools')}
                footer={<ZoomRow camera={camera} />}
                onClose={onClose}>
                <LineRow
                    controls={guidanceControls}
                    onOpen={() => openOverlay('lines')}
                    onDone={onClose}
                />
                <Divider />
                {fieldLayers.boundary && (
                    <FieldRows fieldLayers={fieldLayers} />
                )}
                <ListRow
                    icon="layers"
                    title={t('Map style')}
                    description={t(MAP_STYLES[mapStyle].label)}
                    onPress={() => openOverlay('mapStyle')}
                />
                <Divider />
                <SwitchRow
                    icon="navigation"
                    title={t('Heading up')}
                    description={
                        camera.isHeadingUp
                            ? t('The map turns as you do')
                            : t('North is at the top')
                    }
                    value={camera.isHeadingUp}
                    onChange={camera.toggleHeadingUp}
                />
                <Divider />
                <SoundRows onShowTones={() => openOverlay('tones')} />
            </BottomSheet>
            <TonesSheet
                isVisible={overlayName === 'tones'}
                onClose={closeOverlay}
            />
            <MapStyleSheet
                isVisible={overlayName === 'mapStyle'}
                onClose={closeOverlay}
            />
            {overlayName === 'lines' && (
                <LinesSheet
                    controls={guidanceControls}
                    boundary={fieldLayers.boundary}
                    onPickEdge={() => setOverlayName('edges')}
                    onClose={closeOverlay}
                />
            )}
            {overlayName === 'edges' && fieldLayers.boundary && (
                <EdgeSheet
                    boundary={fieldLayers.boundary}
                    onSelect={guidanceControls.createLine}
                    onClose={closeOverlay}
                />
            )}
        </>
    );
};

export default Tools;
