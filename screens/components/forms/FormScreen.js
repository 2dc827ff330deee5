import React from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';

import useLayout from '../../../hooks/useLayout';
import Button from '../Button';
import UnsavedChangesDialog from '../overlays/UnsavedChangesDialog';
import Screen from '../Screen';
import {spacing} from '../theme';
import useErrorScroll, {ErrorScrollContext} from './useErrorScroll';

/**
 * A Screen that submits the form `formik`, and asks before it is left while it `hasChanges`.
 * `getErrorTarget(errors)` returns the name of the field to scroll to after a submission, if any.
 */
const FormScreen = ({
    formik,
    hasChanges,
    isSaving,
    progressBar,
    getErrorTarget,
    children,
    ...screenProps
}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {isShort} = useLayout();
    const errorScroll = useErrorScroll();

    const handleSave = async () => {
        Keyboard.dismiss();
        await formik.submitForm();
        const errors = await formik.validateForm();
        errorScroll.scrollToField(getErrorTarget(errors) ?? null);
    };

    const saveAction = {
        label: t('Save'),
        isPending: isSaving,
        onPress: handleSave
    };
    // On a phone on its side, a footer and the keyboard leave no room for a field.
    const saveProps = isShort
        ? {action: saveAction, footer: progressBar}
        : {
              footer: (
                  <>
                      {progressBar}
                      <Button {...saveAction} />
                  </>
              )
          };

    return (
        <FormikProvider value={formik}>
            <ErrorScrollContext value={errorScroll.context}>
                <Screen
                    onBack={navigation.goBack}
                    scrollRef={errorScroll.scrollRef}
                    {...saveProps}
                    {...screenProps}>
                    <View ref={errorScroll.contentRef} style={styles.fields}>
                        {children}
                    </View>
                </Screen>
            </ErrorScrollContext>
            <UnsavedChangesDialog hasChanges={hasChanges} isSaving={isSaving} />
        </FormikProvider>
    );
};

const styles = StyleSheet.create({fields: {gap: spacing.md}});

export default FormScreen;
