import React from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';

import useUnits from '../../../hooks/useUnits';
import {getAreaQuantity} from '../../../utils/format';
import {formatFsaNumbers, joinTexts} from '../../../utils/record/formatRecord';
import {AppText, Card, Metric, palette} from '../../components';

// The header shortens a longer name.
const LONG_NAME_LENGTH = 18;

const FieldCard = ({field}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const description = joinTexts(
        [field.customer, formatFsaNumbers(field)],
        '\n'
    );

    return (
        <Card>
            <View>
                {field.name.length > LONG_NAME_LENGTH && (
                    <AppText variant="strong">{field.name}</AppText>
                )}
                <Metric
                    variant="largeFigure"
                    quantity={{
                        ...getAreaQuantity(field.areaM2, units),
                        unit: t(units)
                    }}
                />
                {description ? (
                    <AppText variant="small" color={palette.secondaryText}>
                        {description}
                    </AppText>
                ) : null}
            </View>
            {field.notes ? <AppText>{field.notes}</AppText> : null}
        </Card>
    );
};

export default FieldCard;
