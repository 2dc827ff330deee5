import React from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectHasGoodSignal} from '../../../../reducers/location_reducer';
import {ListRow, palette} from '../../../components';

/** Begins, cancels or clears the A-B line. `onDone` follows a command that needs no confirmation. */
const LineRow = ({controls, onClear, onDone}) => {
    const {t} = useTranslation();
    const hasGoodSignal = useSelector(selectHasGoodSignal);

    const runCommand = command => {
        command();
        onDone();
    };

    if (controls.guidance) {
        return (
            <ListRow
                icon="close-circle-outline"
                title={t('Clear the A-B line')}
                description={t('Then you can set another')}
                color={palette.error}
                onPress={onClear}
            />
        );
    }
    if (controls.pointA) {
        return (
            <ListRow
                icon="close-circle-outline"
                title={t('Cancel point A')}
                trailing={null}
                onPress={() => runCommand(controls.cancelA)}
            />
        );
    }
    return (
        <ListRow
            icon="alpha-a-circle"
            title={t('Set point A')}
            description={
                hasGoodSignal
                    ? t('Starts an A-B line to steer by')
                    : t('An A-B line needs good GPS')
            }
            isDisabled={!hasGoodSignal}
            trailing={null}
            onPress={() => runCommand(controls.markA)}
        />
    );
};

export default LineRow;
