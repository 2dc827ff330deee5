import {useEffect, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import useAction from '../../hooks/useAction';
import useServices from '../../hooks/useServices';
import {pickChangedMembers} from '../../utils/pickChangedMembers';

// Translation keys.
const ERROR_MESSAGES = {
    emptyBoundary: 'This boundary encloses no ground. Go back and change it.',
    fieldTooLarge:
        'This boundary is too large for one field. Go back and change it.',
    tooManyPositions:
        'This boundary has too many points. Split it into two fields.',
    documentNotFound: 'This field was deleted on another device.'
};

/**
 * Creates `field` when it has no id, and then shows it. An update writes only what the user
 * changed, since another device's version can arrive while the form is open.
 */
export default function useSaveField(field, initialValues) {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {boundaryDrive, fields} = useServices();
    const [savedFieldId, setSavedFieldId] = useState(null);
    const isNewField = !field.id;

    const createField = field.isDriven
        ? boundaryDrive.createField
        : fields.createField;

    const saveField = async values => {
        if (savedFieldId) {
            return;
        }
        const savedField = isNewField
            ? await createField({...values, boundary: field.boundary})
            : await fields.updateField(
                  field.id,
                  pickChangedMembers(values, initialValues)
              );
        setSavedFieldId(savedField.id);
    };
    const action = useAction(saveField, {
        getErrorMessage: ({code}) =>
            ERROR_MESSAGES[code] && t(ERROR_MESSAGES[code])
    });

    // In an effect, so that the unsaved-changes guard has been lifted by then.
    useEffect(() => {
        if (savedFieldId && isNewField) {
            // The screens that made the boundary close too.
            const [homeRoute] = navigation.getState().routes;
            navigation.reset({
                index: 1,
                routes: [
                    homeRoute,
                    {name: 'Field', params: {fieldId: savedFieldId}}
                ]
            });
        } else if (savedFieldId) {
            navigation.goBack();
        }
    }, [savedFieldId, isNewField, navigation]);

    return {...action, isSaved: savedFieldId !== null};
}
