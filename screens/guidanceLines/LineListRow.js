import React from 'react';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import {LINE_KINDS} from '../../utils/lineKinds';
import {formatRecentDate} from '../../utils/time';
import {ListRow} from '../components';
import LineThumbnail from './components/LineThumbnail';

/** A saved guidance line, drawn on the `outline` of its field if there is one. */
const LineListRow = ({line, outline, ...rowProps}) => {
    const {t} = useTranslation();
    const {clock} = useAdapters();
    const kindLabel = line.isEdge
        ? t('Along an edge')
        : t(LINE_KINDS[line.kind].label);
    const date = formatRecentDate(
        line.createdAt,
        clock.getUtcOffsetMinutes(),
        clock.getTime()
    );

    return (
        <ListRow
            leading={<LineThumbnail line={line} outline={outline} />}
            title={line.name}
            description={
                line.name.startsWith(kindLabel)
                    ? date
                    : `${kindLabel} · ${date}`
            }
            {...rowProps}
        />
    );
};

export default LineListRow;
