import {useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';

import {formatRate, joinTexts} from '../../../utils/record/formatRecord';
import {RATE_UNITS} from '../../../utils/record/rateUnits';
import {
    FormRow,
    FormTextField,
    SelectField,
    SuggestionList
} from '../../components';
import {getRateUnit, toText} from '../jobValues';
import {
    PRODUCT_LINK,
    applySuggestion,
    listStaleMembers
} from '../linkedDetails';
import StaleDetailsPrompt from './StaleDetailsPrompt';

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
const ProductRateFields = ({index, suggestions, showsRegistration = false}) => {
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

    const hasStaleDetails = listStaleMembers(product, PRODUCT_LINK).length > 0;

    const handleRateChange = change =>
        setFieldValue(path, {...product, ...change, isRateCopied: false});

    const handleSelect = suggestion => {
        const isRateReplaced =
            suggestion.rate !== null &&
            (product.isRateCopied || product.rate.trim() === '');
        setFieldValue(path, {
            ...applySuggestion(product, PRODUCT_LINK, suggestion),
            ...(isRateReplaced && {
                rate: toText(suggestion.rate),
                rateUnit: suggestion.rateUnit,
                isRateCopied: true
            })
        });
    };

    return (
        <>
            <FormTextField
                name={`${path}.name`}
                label={t('Product')}
                hint={
                    showsRegistration && !hasStaleDetails
                        ? describeRegistration(product.registrationNumber)
                        : undefined
                }
                autoCapitalize="words"
            />
            <SuggestionList
                items={suggestions}
                text={product.name}
                isIncomplete={item =>
                    item.registrationNumber &&
                    (!product.registrationNumber || hasStaleDetails)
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
            <StaleDetailsPrompt
                values={product}
                link={PRODUCT_LINK}
                onChange={change => setFieldValue(path, change)}
            />
            <FormRow>
                <FormTextField
                    name={`${path}.rate`}
                    label={t('Rate')}
                    inputMode="decimal"
                    onChangeText={rate => handleRateChange({rate})}
                />
                <SelectField
                    label={t('Rate unit')}
                    options={unitOptions}
                    value={getRateUnit(product, values)}
                    onChange={rateUnit => handleRateChange({rateUnit})}
                />
            </FormRow>
        </>
    );
};

export default ProductRateFields;
