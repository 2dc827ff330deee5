import React from 'react';
import {StyleSheet, View} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {TOP_ZOOMS_BY_RADIUS} from '../../../geometry/offlineAreas';
import useUnits from '../../../hooks/useUnits';
import {selectFreeBytes} from '../../../reducers/offline_maps_reducer';
import {formatBytes, formatNumber} from '../../../utils/format';
import {
    Banner,
    Card,
    FormField,
    Metric,
    palette,
    SegmentedControl,
    spacing
} from '../../components';
import {DETAIL_LABELS, formatRadius, formatResolution} from '../describeArea';
import LocationNotice from './LocationNotice';
import PlanNotice from './PlanNotice';

const RADII_MI = Object.keys(TOP_ZOOMS_BY_RADIUS).map(Number);
// Other notices go below the controls, which would move when one appeared.
const SELECTION_INDEPENDENT_ERROR_CODES = ['noImagery', 'offline'];

function getBytesQuantity(byteCount) {
    const [value, unit] = formatBytes(byteCount).split(' ');
    return {value, unit};
}

const Estimate = ({plan}) => {
    const {t} = useTranslation();
    const freeBytes = useSelector(selectFreeBytes);

    return (
        <View style={styles.estimate}>
            <Metric
                quantity={getBytesQuantity(plan.downloadBytes)}
                label={t('Estimated')}
                color={plan.isLarge ? palette.warningText : palette.primary}
            />
            <Metric
                quantity={{value: formatNumber(plan.downloadTileCount)}}
                label={t('Tiles')}
            />
            {freeBytes !== null && (
                <Metric
                    quantity={getBytesQuantity(freeBytes)}
                    label={t('Free space')}
                    color={
                        plan.missingBytes > 0 ? palette.error : palette.primary
                    }
                />
            )}
        </View>
    );
};

/** The radius and detail of a new area, and what it takes to download. */
const AreaChooser = ({selection, plan, hasPosition}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const topZooms = TOP_ZOOMS_BY_RADIUS[selection.radiusMi];
    const isChoiceIrrelevant = SELECTION_INDEPENDENT_ERROR_CODES.includes(
        plan?.errorCode
    );

    return (
        <>
            {!plan && <LocationNotice />}
            {isChoiceIrrelevant && <PlanNotice plan={plan} />}
            <Card>
                <FormField label={t('Radius around you')}>
                    <SegmentedControl
                        label={t('Radius around you')}
                        value={selection.radiusMi}
                        onChange={selection.setRadius}
                        options={RADII_MI.map(value => ({
                            value,
                            label: formatRadius(value, units)
                        }))}
                    />
                </FormField>
                {topZooms.length > 1 && (
                    <SegmentedControl
                        label={t('Detail')}
                        value={selection.zoomMax}
                        onChange={selection.setTopZoom}
                        options={topZooms.map(value => ({
                            value,
                            label: t(DETAIL_LABELS[value]),
                            description: formatResolution(value, units)
                        }))}
                    />
                )}
                {plan && plan.errorCode !== 'alreadySaved' && (
                    <Estimate plan={plan} />
                )}
            </Card>
            {plan && !hasPosition && (
                <Banner
                    tone="warning"
                    icon="crosshairs-question"
                    title={t('GPS signal lost')}
                    message={t(
                        'The area is centered on your last known position.'
                    )}
                />
            )}
            {plan && !isChoiceIrrelevant && <PlanNotice plan={plan} />}
        </>
    );
};

const styles = StyleSheet.create({
    estimate: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        gap: spacing.sm
    }
});

export default AreaChooser;
