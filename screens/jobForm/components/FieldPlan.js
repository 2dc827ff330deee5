import {useFormikContext} from 'formik';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
    formatFieldPlan,
    formatTankProblem
} from '../../../utils/record/formatTank';
import {planField} from '../../../utils/record/tank';
import {AppText, Banner, Icon, palette, radii, spacing} from '../../components';
import {toImplementDetails} from '../implementChoice';
import {toValidMixContents} from '../jobValues';

const ICON = 'calculator-variant-outline';

/** How much the chosen field takes, and in how many loads. It needs a field and a rate. */
const FieldPlan = () => {
    const {t} = useTranslation();
    const {values} = useFormikContext();
    const contents = toValidMixContents(values);
    const hasRate =
        contents?.sprayVolume || contents?.products.some(({rate}) => rate);

    if (!values.field || !hasRate) {
        return null;
    }
    const details = {...contents, ...toImplementDetails(values)};
    const plan = planField(details, values.field.areaM2);
    const problem = formatTankProblem(details);
    const planText =
        plan && t('This field takes {{plan}}', {plan: formatFieldPlan(plan)});

    if (problem) {
        return <Banner icon={ICON} title={planText} message={problem} />;
    }
    return (
        planText && (
            <View accessible aria-live="polite" style={styles.plan}>
                <Icon name={ICON} color={palette.primary} />
                <AppText variant="smallStrong" style={styles.text}>
                    {planText}
                </AppText>
            </View>
        )
    );
};

const styles = StyleSheet.create({
    plan: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.md,
        backgroundColor: palette.primaryTint
    },
    text: {flex: 1}
});

export default FieldPlan;
