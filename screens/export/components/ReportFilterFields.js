import React, {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import useQuery from '../../../hooks/useQuery';
import {
    listCustomerChoices,
    listFieldChoices,
    matchesFilter
} from '../../../utils/record/reportFilters';
import {unifyNames} from '../../../utils/record/unifyNames';
import {SelectField} from '../../components';

const WORKED_JOBS_QUERY = {
    read: async ({jobs, fields}) =>
        unifyNames(await jobs.listJobs(), await fields.listFields()).filter(
            job => job.status !== 'draft'
        )
};

/** Limits a report to a customer or a field. Each choice appears once a job has one. */
const ReportFilterFields = ({customerKey, fieldId, onChange}) => {
    const {t} = useTranslation();
    const jobs = useQuery(WORKED_JOBS_QUERY).value;
    const customers = useMemo(() => listCustomerChoices(jobs ?? []), [jobs]);
    const fields = useMemo(
        () =>
            listFieldChoices(
                (jobs ?? []).filter(job => matchesFilter(job, {customerKey}))
            ),
        [jobs, customerKey]
    );

    return (
        <>
            {customers.length > 0 && (
                <SelectField
                    label={t('Customer')}
                    options={[
                        {value: null, label: t('All customers')},
                        ...customers
                    ]}
                    value={customerKey}
                    onChange={value =>
                        onChange({customerKey: value, fieldId: null})
                    }
                />
            )}
            {fields.length > 0 && (
                <SelectField
                    label={t('Field')}
                    options={[{value: null, label: t('All fields')}, ...fields]}
                    value={fieldId}
                    onChange={value => onChange({fieldId: value})}
                />
            )}
        </>
    );
};

export default ReportFilterFields;
