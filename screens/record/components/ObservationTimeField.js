import React from 'react';
import {useTranslation} from 'react-i18next';

import {formatDateTime} from '../../../utils/time';
import {SelectField} from '../../components';

/** Chooses one of `times`, or null for the present. */
const ObservationTimeField = ({times, value, onChange}) => {
    const {t} = useTranslation();
    const options = [
        ...times.map(({observedAt, utcOffsetMinutes}) => ({
            value: observedAt,
            label: formatDateTime(observedAt, utcOffsetMinutes)
        })),
        {value: null, label: t('Now')}
    ];

    return (
        <SelectField
            label={t('Time of the reading')}
            options={options}
            value={value?.observedAt ?? null}
            onChange={observedAt =>
                onChange(
                    times.find(time => time.observedAt === observedAt) ?? null
                )
            }
        />
    );
};

export default ObservationTimeField;
