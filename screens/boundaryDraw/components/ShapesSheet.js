import React from 'react';
import {useTranslation} from 'react-i18next';

import {BottomSheet, ListRow, palette} from '../../components';

const ShapesSheet = ({drawing, isVisible, onClose}) => {
    const {t} = useTranslation();
    const selectedShape = drawing.shapes[drawing.selectedVertex?.shapeIndex];

    const createRowProps = command => ({
        trailing: null,
        onPress() {
            onClose();
            command();
        }
    });

    return (
        <BottomSheet
            isFlush
            title={t('Parts and cut-outs')}
            isVisible={isVisible}
            onClose={onClose}>
            <ListRow
                icon="vector-difference-ab"
                title={t('Draw a cut-out')}
                description={t('A pond, a waterway or a farmstead')}
                {...createRowProps(() => drawing.beginShape({isHole: true}))}
            />
            <ListRow
                icon="vector-union"
                title={t('Draw another part')}
                description={t('Adds its ground to this field')}
                {...createRowProps(() => drawing.beginShape({isHole: false}))}
            />
            <ListRow
                icon="trash-can-outline"
                color={palette.error}
                title={
                    selectedShape?.isHole
                        ? t('Remove this cut-out')
                        : t('Remove this part')
                }
                description={
                    selectedShape
                        ? t('The one with the orange point')
                        : t('First bring one of its points under the crosshair')
                }
                isDisabled={!selectedShape}
                {...createRowProps(drawing.removeShape)}
            />
        </BottomSheet>
    );
};

export default ShapesSheet;
