import React from 'react';
import {useTranslation} from 'react-i18next';

import {getBoundaryAreaM2} from '../../../geometry/boundary/measureBoundary';
import {getDistanceM} from '../../../geometry/measure';
import useUnits from '../../../hooks/useUnits';
import {formatArea, joinQuantity} from '../../../utils/format';
import {Banner, Dialog} from '../../components';
import {getSmallLengthQuantity} from '../../../utils/getSmallLengthQuantity';

const GAP_WARNING_THRESHOLD_M = 30;

function getGapM({positions}) {
    const [start, end] = [positions[0], positions.at(-1)].map(([lon, lat]) => ({
        lat,
        lon
    }));
    return getDistanceM(start, end);
}

/** Confirms the `{field, boundary}` of a paused lap. */
const FinishLapDialog = ({
    result: {field, boundary},
    preview,
    onSave,
    onClose
}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const backAction = {label: t('Back to the map'), onPress: onClose};

    if (boundary.length === 0) {
        return (
            <Dialog
                isVisible
                title={t('There is no area to save')}
                message={t(
                    'Tap Resume and drive farther around, or check which side the edge is on.'
                )}
                actions={[backAction]}
                onClose={onClose}
            />
        );
    }

    const area = formatArea(getBoundaryAreaM2(boundary), units);
    const previousArea = field && formatArea(field.areaM2, units);
    const gapM = getGapM(preview);
    const changeMessage =
        area === previousArea
            ? '{{name}} stays at {{area}}.'
            : '{{name}} goes from {{previousArea}} to {{area}}.';

    return (
        <Dialog
            isVisible
            title={t('Use this boundary?')}
            message={
                field
                    ? t(changeMessage, {name: field.name, previousArea, area})
                    : t('It encloses {{area}}.', {area})
            }
            actions={[
                {
                    label: field ? t('Save the boundary') : t('Name the field'),
                    onPress: onSave
                },
                {...backAction, variant: 'neutral'}
            ]}
            onClose={onClose}>
            {gapM > GAP_WARNING_THRESHOLD_M && (
                <Banner
                    tone="warning"
                    message={t(
                        'You stopped {{distance}} from the start. A straight line closes the gap.',
                        {
                            distance: joinQuantity(
                                getSmallLengthQuantity(gapM, units)
                            )
                        }
                    )}
                />
            )}
        </Dialog>
    );
};

export default FinishLapDialog;
