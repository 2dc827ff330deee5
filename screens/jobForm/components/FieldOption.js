import React, {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {buildThumbnailPath} from '../../../geometry/thumbnail';
import useUnits from '../../../hooks/useUnits';
import {formatArea, formatLongDistance} from '../../../utils/format';
import {joinTexts} from '../../../utils/record/formatRecord';
import {getCustomerName} from '../../../utils/getCustomerName';
import {ListRow, ShapeThumbnail} from '../../components';

const THUMBNAIL_SIZE = 52;

/** A ListRow for a field's summary, or for no field when `field` is null. */
const FieldOption = ({field, isCurrent, distanceM = null, ...rowProps}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const outline = field?.outline;
    const path = useMemo(
        () => outline && buildThumbnailPath(outline),
        [outline]
    );
    const describeField = () => {
        const hasDistance = !isCurrent && distanceM !== null;
        const details = joinTexts(
            [
                hasDistance && formatLongDistance(distanceM, units),
                getCustomerName(field),
                formatArea(field.areaM2, units)
            ],
            ' · '
        );
        return isCurrent
            ? `${t('You are in this field')}\n${details}`
            : details;
    };

    return (
        <ListRow
            leading={
                <ShapeThumbnail
                    path={path}
                    icon={field ? 'vector-polygon' : 'map-marker-off-outline'}
                    size={THUMBNAIL_SIZE}
                />
            }
            title={field?.name ?? t('No field')}
            description={
                field ? describeField() : t('All the ground you cover counts')
            }
            {...rowProps}
        />
    );
};

export default FieldOption;
