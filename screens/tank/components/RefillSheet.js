import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import useAdapters from '../../../hooks/useAdapters';
import useLayout from '../../../hooks/useLayout';
import useServices from '../../../hooks/useServices';
import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import {getFieldTotals} from '../../../utils/record/fieldTotals';
import {joinTexts} from '../../../utils/record/formatRecord';
import {
    formatAmount,
    getContainerNames
} from '../../../utils/record/formatTank';
import {AppText, Banner, BottomSheet, Button, FormRow} from '../../components';
import useCarryover from '../hooks/useCarryover';
import useRefillChoice from '../hooks/useRefillChoice';
import useTankAction from '../hooks/useTankAction';
import {roundLevel} from '../levelSteps';
import InterventionNotice from './InterventionNotice';
import LevelEditor from './LevelEditor';
import LevelNotice from './LevelNotice';
import RefillChoice from './RefillChoice';

/**
 * Logs a load, or corrects the level. After an `intervention` it asks for the level first.
 * Any other unknown `level` counts as empty, and the sheet says so.
 */
const RefillSheet = ({job, tank, level, totals, intervention, onClose}) => {
    const {t} = useTranslation();
    const units = useUnits();
    const {isShort} = useLayout();
    const {tank: tankService} = useServices();
    const [loadId] = useState(useAdapters().createId);
    const [editedLevel, setEditedLevel] = useState(null);
    const refill = useRefillChoice({job, tank, level: level ?? 0, totals});
    const action = useTankAction(command => command());
    const names = getContainerNames(tank.unit);
    const shownLevel = roundLevel(level ?? 0, tank.capacity);
    const carryover = useCarryover(job, tank);
    const isEditingLevel = editedLevel !== null || intervention !== null;
    const draftLevel =
        editedLevel ?? roundLevel(carryover?.level ?? 0, tank.capacity);
    // A fixed footer would offer Loaded while it hides some of the products.
    const isFooterFixed = !isShort || isEditingLevel;

    const handleLoaded = () =>
        action.run(async () => {
            await tankService.logLoad(job.id, {
                id: loadId,
                amount: refill.amount
            });
            onClose();
        });

    const handleSetLevel = amount =>
        action.run(async () => {
            await tankService.setLevel(job.id, amount);
            setEditedLevel(null);
        });

    const handleFullStart = () =>
        action.run(() => tankService.logFullStart(job.id));

    const describeLevel = () => {
        if (level === null) {
            return t('counting from an empty {{tank}}', names);
        }
        return shownLevel === 0
            ? t('the {{tank}} should be empty', names)
            : t('about {{amount}} in the {{tank}}', {
                  ...names,
                  amount: formatAmount({amount: shownLevel, unit: tank.unit})
              });
    };

    const summary = joinTexts(
        [
            t('Load {{number}}', {
                number: job.loads.filter(({kind}) => kind === 'load').length + 1
            }),
            describeLevel(),
            job.field &&
                t('{{area}} left', {
                    area: formatArea(
                        getFieldTotals(job.field, totals).remainingM2,
                        units
                    )
                })
        ],
        ' · '
    );

    const mainButton = (
        <Button
            icon="check"
            label={isEditingLevel ? t('Save level') : t('Loaded')}
            isPending={action.isPending}
            isDisabled={!isEditingLevel && refill.amount === 0}
            onPress={
                isEditingLevel ? () => handleSetLevel(draftLevel) : handleLoaded
            }
        />
    );

    const footer = (
        <>
            {action.errorMessage && (
                <Banner tone="error" message={action.errorMessage} />
            )}
            {intervention ? (
                mainButton
            ) : (
                <FormRow>
                    <Button
                        variant="outline"
                        label={isEditingLevel ? t('Back') : t('Correct level')}
                        onPress={() =>
                            setEditedLevel(isEditingLevel ? null : shownLevel)
                        }
                    />
                    {mainButton}
                </FormRow>
            )}
        </>
    );

    return (
        <BottomSheet
            isVisible
            title={
                isEditingLevel ? t('In the {{tank}} now', names) : t('Refill')
            }
            hasChanges={editedLevel !== null}
            footer={isFooterFixed && footer}
            onClose={onClose}>
            {intervention && (
                <InterventionNotice
                    tank={tank}
                    intervention={intervention}
                    carryover={carryover}
                />
            )}
            {isEditingLevel ? (
                <LevelEditor
                    tank={tank}
                    amount={draftLevel}
                    onChange={setEditedLevel}
                />
            ) : (
                <>
                    <AppText variant="smallStrong">{summary}</AppText>
                    <LevelNotice
                        job={job}
                        tank={tank}
                        level={level}
                        totals={totals}
                        carryover={carryover}
                        onSetLevel={handleSetLevel}
                        onFullStart={handleFullStart}
                    />
                    <RefillChoice
                        job={job}
                        tank={tank}
                        level={level ?? 0}
                        refill={refill}
                    />
                </>
            )}
            {!isFooterFixed && footer}
        </BottomSheet>
    );
};

export default RefillSheet;
