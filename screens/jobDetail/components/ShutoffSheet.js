import React from 'react';
import {useTranslation} from 'react-i18next';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {AppText, BottomSheet, Button, FormRow} from '../../components';
import ShutoffResult from './ShutoffResult';

/** Takes the answer to the question of `useShutoffOffer`, and shows its result. */
const ShutoffSheet = ({job, offer}) => {
    const {t} = useTranslation();
    const {jobs} = useServices();
    const {question, shutoff, isSheetVisible, closeSheet} = offer;
    const declineAction = useAction(() =>
        jobs.updateJob(job.id, {isShutoffAnswered: true})
    );

    return (
        <BottomSheet
            title={t('Turns')}
            isVisible={isSheetVisible}
            onClose={closeSheet}>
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
    );
};

export default ShutoffSheet;
