import React, {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';

import {buildThumbnailPath} from '../../../geometry/thumbnail';
import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import {joinTexts} from '../../../utils/record/formatRecord';
import {
    AppText,
    Icon,
    listStyles,
    palette,
    ShapeThumbnail,
    sizes,
    Touchable
} from '../../components';
import {isSelectable} from '../hooks/useImportSelection';

const THUMBNAIL_SIZE = 56;

/** What the item has to do with a saved field or an earlier item; null for a new one. */
function describeMatch({status, match, name}, units, t) {
    if (status === 'changed') {
        const values = {
            name: match.name,
            area: formatArea(match.areaM2, units)
        };
        return match.isEdited
            ? t('Replaces your own boundary of {{name}}, {{area}}', values)
            : t('Replaces the boundary of {{name}}, {{area}}', values);
    }
    if (status === 'known') {
        return match.name === name
            ? t('Already in your fields')
            : t('Already in your fields as {{name}}', match);
    }
    return match ? t('Same boundary as {{name}}', match) : null;
}

const ImportItemRow = ({item, isSelected, onPress}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const {outline} = item;
    const thumbnailPath = useMemo(() => buildThumbnailPath(outline), [outline]);
    const details = joinTexts(
        [formatArea(item.areaM2, units), item.customer],
        ' · '
    );
    const note = describeMatch(item, units, t);

    const content = (
        <>
            <ShapeThumbnail path={thumbnailPath} size={THUMBNAIL_SIZE} />
            <View style={styles.text}>
                <AppText variant="strong" numberOfLines={2}>
                    {item.name}
                </AppText>
                <AppText
                    variant="small"
                    color={palette.secondaryText}
                    numberOfLines={2}>
                    {details}
                </AppText>
                {note ? (
                    <AppText
                        variant="smallStrong"
                        color={
                            isSelectable(item)
                                ? palette.warningText
                                : palette.secondaryText
                        }>
                        {note}
                    </AppText>
                ) : null}
            </View>
        </>
    );

    if (!isSelectable(item)) {
        return (
            <View accessible style={listStyles.card}>
                {content}
            </View>
        );
    }
    return (
        <Touchable
            role="checkbox"
            aria-checked={isSelected}
            label={joinTexts([item.name, details, note], ', ')}
            onPress={onPress}
            style={listStyles.card}>
            {content}
            <Icon
                name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={sizes.largeIcon}
                color={isSelected ? palette.primary : palette.secondaryText}
            />
        </Touchable>
    );
};

const styles = StyleSheet.create({
    text: {flex: 1}
});

export default ImportItemRow;
