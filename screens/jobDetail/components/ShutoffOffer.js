import React, {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';

import useAction from '../../../hooks/useAction';
import useQuery from '../../../hooks/useQuery';
import useServices from '../../../hooks/useServices';
import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import {IMPLEMENT_TYPES} from '../../../utils/implementTypes';
import {
    AppText,
    BottomSheet,
    Button,
    FormRow,
    Icon,
    palette,
    spacing,
    Touchable
} from '../../components';
import useShutoffChange from '../hooks/useShutoffChange';
import {isOfferCandidate, SHUTOFF_OFFER_QUERY} from '../shutoffOffer';
import ShutoffResult from './ShutoffResult';

// The estimate costs a recalculation, which would slow the screen's transition and first paint.
const ESTIMATE_DELAY_MS = 500;

function useShutoffSavingM2(job) {
    const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
    const isCandidate = isOfferCandidate(job);

    useEffect(() => {
        if (!isCandidate) {
            return undefined;
        }
        const timer = setTimeout(
            () => setHasDelayElapsed(true),
            ESTIMATE_DELAY_MS
        );
        return () => clearTimeout(timer);
    }, [isCandidate]);

    return useQuery(SHUTOFF_OFFER_QUERY, hasDelayElapsed ? job.id : null).value;
}

/**
 * Asks whether the implement was off in turns, until the user has answered on any device.
 * It takes its height from the map, because its estimate arrives late and must not move a control.
 */
const ShutoffOffer = ({job}) => {
    const {t} = useTranslation();
    const {jobs} = useServices();
    const units = useUnits();
    const savingM2 = useShutoffSavingM2(job);
    const shutoff = useShutoffChange(job);
    const declineAction = useAction(() =>
        jobs.updateJob(job.id, {isShutoffAnswered: true})
    );
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const question =
        savingM2 && !job.isShutoffAnswered && !shutoff.isPending
            ? t('{{area}} were turns over covered ground. {{question}}', {
                  area: formatArea(savingM2, units),
                  question: t(
                      IMPLEMENT_TYPES[job.implementType].shutoffQuestion
                  )
              })
            : null;

    return (
        <>
            {question && (
                <Touchable
                    label={question}
                    onPress={() => setIsSheetOpen(true)}
                    style={styles.offer}>
                    <Icon
                        name="help-circle-outline"
                        color={palette.warningText}
                    />
                    <AppText variant="smallStrong" style={styles.question}>
                        {question}
                    </AppText>
                    <Icon name="chevron-right" color={palette.warningText} />
                </Touchable>
            )}
            <BottomSheet
                title={t('Turns')}
                isVisible={
                    isSheetOpen &&
                    Boolean(question || shutoff.isPending || shutoff.change)
                }
                onClose={() => setIsSheetOpen(false)}>
                {question ? (
                    <>
                        <AppText variant="strong">{question}</AppText>
                        <AppText>
                            {t(
                                'Yes takes it off the applied area. You can undo that.'
                            )}
                        </AppText>
                        <FormRow>
                            <Button
                                variant="outline"
                                label={t('No')}
                                isPending={declineAction.isPending}
                                onPress={declineAction.run}
                            />
                            <Button
                                label={t('Yes')}
                                onPress={() => shutoff.setShutoff(true)}
                            />
                        </FormRow>
                    </>
                ) : (
                    <ShutoffResult job={job} shutoff={shutoff} />
                )}
            </BottomSheet>
        </>
    );
};

const styles = StyleSheet.create({
    offer: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        backgroundColor: palette.warningTint
    },
    question: {flex: 1}
});

export default ShutoffOffer;
