import React, {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import {
    formatLoadAmount,
    listLoadTitles
} from '../../../utils/record/formatTank';
import {getTank} from '../../../utils/record/tank';
import {formatDateTime, formatIsoTime} from '../../../utils/time';
import {
    Card,
    Divider,
    ListRow,
    palette,
    SectionHeading
} from '../../components';
import LoadSheet from './LoadSheet';

const KIND_ICONS = {
    load: 'tray-arrow-down',
    opening: 'gauge',
    adjustment: 'gauge'
};

/** The job's loads, each of which opens its editor. Nothing for a job without loads or a tank. */
const LoadList = ({job, days}) => {
    const {t} = useTranslation();
    const {clock, createId} = useAdapters();
    const [sheetProps, setSheetProps] = useState(null);
    const titles = listLoadTitles(job.loads);
    const tank = getTank(job);
    const canAddLoad = tank?.problem === null && days.length > 0;

    if (job.loads.length === 0 && !canAddLoad) {
        return null;
    }

    // A load that is added weeks later still belongs to the days of the work.
    const handleAdd = () => {
        const {startedAt, utcOffsetMinutes} = days.at(-1);
        setSheetProps({
            title: t('Add a load'),
            load: {
                id: createId(),
                kind: 'load',
                loadedAt:
                    job.status === 'finished'
                        ? startedAt
                        : formatIsoTime(clock.getTime()),
                utcOffsetMinutes,
                amount: null,
                unit: tank.unit
            }
        });
    };

    return (
        <>
            <SectionHeading>{t('Loads')}</SectionHeading>
            <Card isFlush>
                {job.loads.map((load, index) => (
                    <Fragment key={load.id}>
                        {index > 0 && <Divider />}
                        <ListRow
                            icon={KIND_ICONS[load.kind]}
                            title={`${titles[index]}: ${formatLoadAmount(
                                load
                            )}`}
                            description={formatDateTime(
                                load.loadedAt,
                                load.utcOffsetMinutes
                            )}
                            onPress={() =>
                                setSheetProps({load, title: titles[index]})
                            }
                        />
                    </Fragment>
                ))}
                {canAddLoad && job.loads.length > 0 && <Divider />}
                {canAddLoad && (
                    <ListRow
                        icon="plus"
                        title={t('Add a load')}
                        color={palette.primary}
                        trailing={null}
                        onPress={handleAdd}
                    />
                )}
            </Card>
            {sheetProps && (
                <LoadSheet
                    job={job}
                    {...sheetProps}
                    onClose={() => setSheetProps(null)}
                />
            )}
        </>
    );
};

export default LoadList;
