import React from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';

import {Icon, palette, spacing} from '../../components';
import MapChip, {MapChipText} from '../MapChip';

const NorthArrow = ({style}) => {
    const {t} = useTranslation();

    return (
        <MapChip style={[styles.chip, style]}>
            <Icon name="navigation" size={16} color={palette.inverseText} />
            <MapChipText>{t('N')}</MapChipText>
        </MapChip>
    );
};

const styles = StyleSheet.create({chip: {gap: spacing.xs}});

export default NorthArrow;
