import {useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, SectionHeading} from '../../components';
import {isSprayVolumeProminent} from '../jobValues';
import FieldPlan from './FieldPlan';
import MixChoice from './MixChoice';
import ProductList from './ProductList';
import ProductRateFields from './ProductRateFields';
import SprayVolumeField from './SprayVolumeField';

/** The job's mix, or else its products, and how much the field takes. `job` is null for a new one. */
const ApplicationFields = ({job, savedMixes, suggestions}) => {
    const {t} = useTranslation();
    const {values} = useFormikContext();
    const hasProduct =
        values.products.length > 1 || values.products[0].name.trim() !== '';
    const isWorkDone = values.enteredWork || job?.status === 'finished';

    return (
        <>
            {savedMixes.length > 0 || values.mix ? (
                <MixChoice options={savedMixes} />
            ) : (
                <SectionHeading>{t('Application (optional)')}</SectionHeading>
            )}
            {job?.loads.length > 0 && (
                <Banner
                    message={t(
                        'A changed product or rate counts for every load of this job, and for what is in the tank. To go on with another mix, start a new job.'
                    )}
                />
            )}
            {!values.mix && (
                <ProductRateFields
                    showsRegistration
                    index={0}
                    suggestions={suggestions}
                />
            )}
            {!values.mix && hasProduct && (
                <ProductList firstIndex={1} suggestions={suggestions} />
            )}
            {isSprayVolumeProminent(values) && <SprayVolumeField />}
            {!isWorkDone && <FieldPlan />}
        </>
    );
};

export default ApplicationFields;
