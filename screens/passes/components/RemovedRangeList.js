import React, {Fragment, memo} from 'react';
import {useTranslation} from 'react-i18next';

import useUnits from '../../../hooks/useUnits';
import {
    AppText,
    Card,
    Divider,
    ListRow,
    palette,
    SectionHeading
} from '../../components';
import {describeSelection} from '../describePass';
import {convertToSelection} from '../selection';

/** The removed parts of a pass. A tap on one restores it. */
const RemovedRangeList = ({pass, points, onRestore}) => {
    const {t} = useTranslation();
    const units = useUnits();

    return (
        <>
            <SectionHeading>{t('Removed parts')}</SectionHeading>
            <Card isFlush>
                {pass.removedRanges.map((range, index) => {
                    const {times, distance} = describeSelection(
                        {
                            pass,
                            points,
                            selection: convertToSelection(range, points.length)
                        },
                        units
                    );

                    return (
                        <Fragment key={range.startIndex}>
                            {index > 0 && <Divider />}
                            <ListRow
                                icon="content-cut"
                                label={t('Restore {{distance}}', {distance})}
                                title={distance}
                                description={times}
                                trailing={
                                    <AppText
                                        variant="strong"
                                        color={palette.primary}>
                                        {t('Restore')}
                                    </AppText>
                                }
                                onPress={() => onRestore(range)}
                            />
                        </Fragment>
                    );
                })}
            </Card>
        </>
    );
};

// It measures each range, which a drag of a handle must not repeat.
export default memo(
    RemovedRangeList,
    (previous, next) =>
        previous.pass === next.pass && previous.points === next.points
);
