import React from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';

import {
    preferencesChanged,
    selectPreferences
} from '../../../../reducers/preferences_reducer';
import {Divider, ListRow, SwitchRow} from '../../../components';

/** The switch for all tones and, while it is on, the way to hear them. Each is followed by a divider. */
const SoundRows = ({onShowTones}) => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const isSoundOn = useSelector(state => selectPreferences(state).isSoundOn);

    return (
        <>
            <SwitchRow
                icon={isSoundOn ? 'volume-high' : 'volume-off'}
                title={t('Sound')}
                description={
                    isSoundOn
                        ? t('A short tone for each warning')
                        : t('No tones')
                }
                value={isSoundOn}
                onChange={value =>
                    dispatch(preferencesChanged({isSoundOn: value}))
                }
            />
            <Divider />
            {isSoundOn && (
                <>
                    <ListRow
                        icon="ear-hearing"
                        title={t('Hear the tones')}
                        onPress={onShowTones}
                    />
                    <Divider />
                </>
            )}
        </>
    );
};

export default SoundRows;
