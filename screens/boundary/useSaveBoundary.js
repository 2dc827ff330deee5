import {useEffect, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import useAction from '../../hooks/useAction';
import useServices from '../../hooks/useServices';
import useUnits from '../../hooks/useUnits';
import {formatArea} from '../../utils/format';
import {showToast} from '../components';

// Translation keys.
const ERROR_MESSAGES = {
    fieldTooLarge: 'This boundary is too large for one field.',
    tooManyPositions:
        'This boundary has too many points. Split it into two fields.'
};

/**
 * `run({fieldId, boundary})` saves the boundary and returns to its field. If there is no such field,
 * as after a deletion on another device, it opens the form for a new one with `formParams`.
 */
export default function useSaveBoundary({formParams, onSaved}) {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {fields} = useServices();
    const units = useUnits();
    const [savedFieldId, setSavedFieldId] = useState(null);

    const action = useAction(
        async ({fieldId, boundary}) => {
            if (!fieldId || !(await fields.getField(fieldId))) {
                navigation.navigate('FieldForm', {...formParams, boundary});
                return;
            }
            const {name, areaM2} = await fields.updateField(fieldId, {
                boundary
            });
            await onSaved?.();
            showToast({
                message: t('{{name}} is now {{area}}.', {
                    name,
                    area: formatArea(areaM2, units)
                })
            });
            setSavedFieldId(fieldId);
        },
        {
            getErrorMessage: ({code}) =>
                ERROR_MESSAGES[code] && t(ERROR_MESSAGES[code])
        }
    );

    // In an effect, so that the unsaved-changes guard has been lifted by then.
    useEffect(() => {
        if (savedFieldId) {
            navigation.popTo('Field', {fieldId: savedFieldId});
        }
    }, [savedFieldId, navigation]);

    return {...action, isSaved: savedFieldId !== null};
}
