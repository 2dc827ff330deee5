import React, {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';

import {getBoundaryAreaM2} from '../../../geometry/boundary/measureBoundary';
import {repairBoundary} from '../../../geometry/boundary/repairBoundary';
import {buildThumbnailPath} from '../../../geometry/thumbnail';
import useUnits from '../../../hooks/useUnits';
import {getAreaQuantity} from '../../../utils/format';
import {Card, Metric, ShapeThumbnail} from '../../components';

/** The shape and the area that a field with this boundary has once it is saved. */
const BoundaryCard = ({boundary}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const {path, areaM2} = useMemo(() => {
        const repaired = repairBoundary(boundary);
        return {
            path: buildThumbnailPath(repaired),
            areaM2: getBoundaryAreaM2(repaired)
        };
    }, [boundary]);

    return (
        <Card style={styles.card}>
            <ShapeThumbnail path={path} icon="vector-polygon" />
            <Metric
                variant="figure"
                quantity={getAreaQuantity(areaM2, units)}
                label={t('Inside the boundary')}
            />
        </Card>
    );
};

const styles = StyleSheet.create({
    card: {flexDirection: 'row', alignItems: 'center'}
});

export default BoundaryCard;
