import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import {FLAG_TYPES} from '../../../utils/flagTypes';
import {formatRecentDate} from '../../../utils/time';
import {Card, ListRow} from '../../components';
import FlagSheet from './FlagSheet';

/** Numbered rows that each open the flag's sheet. */
const FlagList = ({flags}) => {
    const {t} = useTranslation();
    const {clock} = useAdapters();
    const [openFlag, setOpenFlag] = useState(null);

    const renderFlag = (flag, index) => {
        const {label, icon} = FLAG_TYPES[flag.type];
        const date = formatRecentDate(
            flag.createdAt,
            clock.getUtcOffsetMinutes(),
            clock.getTime()
        );
        return (
            <Card key={flag.id} isFlush>
                <ListRow
                    icon={icon}
                    title={`${index + 1}. ${t(label)}`}
                    description={`${date} · ${flag.note ?? t('Add a note')}`}
                    onPress={() => setOpenFlag(flag)}
                />
            </Card>
        );
    };

    return (
        <>
            {flags.map(renderFlag)}
            {openFlag && (
                <FlagSheet flag={openFlag} onClose={() => setOpenFlag(null)} />
            )}
        </>
    );
};

export default FlagList;
