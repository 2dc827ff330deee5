import {useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {formatRate, joinTexts} from '../../../utils/record/formatRecord';
import {RATE_UNITS} from '../../../utils/record/rateUnits';
import {SelectField} from '../../components';
import {getRateUnit, toProductValues} from '../jobValues';
import FieldRow from './FieldRow';
import FormTextField from './FormTextField';
import SuggestionList from './SuggestionList';

/** The symbols of all rate units, those of the system `units` first. */
function listRateUnits(units) {
    const symbols = Object.keys(RATE_UNITS);
    const isPreferred = symbol => RATE_UNITS[symbol].units === units;
    return [
        ...symbols.filter(isPreferred),
        ...symbols.filter(symbol => !isPreferred(symbol))
    ];
}

/** The name, rate and rate unit of `products[index]`. */
const ProductRateFields = ({index, suggestions}) => {
    const {t} = useTranslation();
    const {values, setFieldValue} = useFormikContext();
    const path = `products.${index}`;
    const product = values.products[index];
    const unitOptions = listRateUnits(values.units).map(symbol => ({
        value: symbol,
        label: symbol,
        description: t(RATE_UNITS[symbol].label)
    }));

    const describeRegistration = number =>
        number ? t('Reg. no. {{number}}', {number}) : undefined;

    const handleNameChange = name => {
        const {rate, rateUnit, isCopied} = product;
        setFieldValue(
            path,
            isCopied
                ? toProductValues({name, rate, rateUnit})
                : {...product, name}
        );
    };

    const handleSelect = suggestion => {
        const {rate, rateUnit} =
            suggestion.rate === null ? product : suggestion;
        setFieldValue(
            path,
            toProductValues({...suggestion, rate, rateUnit}, true)
        );
    };

    return (
        <>
            <FormTextField
                name={`${path}.name`}
                label={t('Product')}
                hint={
                    index === 0
                        ? describeRegistration(product.registrationNumber)
                        : undefined
                }
                autoCapitalize="words"
                onChangeText={handleNameChange}
            />
            <SuggestionList
                items={suggestions}
                text={product.name}
                isIncomplete={item =>
                    item.registrationNumber && !product.registrationNumber
                }
                describeItem={item => ({
                    title: item.name,
                    description: joinTexts(
                        [
                            formatRate(item.rate, item.rateUnit),
                            describeRegistration(item.registrationNumber)
                        ],
                        ' · '
                    )
                })}
                onSelect={handleSelect}
            />
            <FieldRow>
                <FormTextField
                    name={`${path}.rate`}
                    label={t('Rate')}
                    inputMode="decimal"
                />
                <SelectField
                    label={t('Rate unit')}
                    options={unitOptions}
                    value={getRateUnit(product, values)}
                    onChange={symbol =>
                        setFieldValue(`${path}.rateUnit`, symbol)
                    }
                />
            </FieldRow>
        </>
    );
};

export default ProductRateFields;
