import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectUserId} from '../reducers/account_reducer';
import {selectCheckedAt} from '../reducers/backup_reducer';
import {selectIsOnline} from '../reducers/connectivity_reducer';
import useDateTimeFormatter from './useDateTimeFormatter';
import useServices from './useServices';

/**
 * Reads the account's changes on mount and on reconnection. Only while `status` is 'confirmed' may a
 * screen promise that a cloud copy exists; with 'checking' or 'failed' it shows `lastCheckText`.
 */
export default function useCloudCheck() {
    const {t} = useTranslation();
    const {backup} = useServices();
    const formatLocalDateTime = useDateTimeFormatter();
    const userId = useSelector(selectUserId);
    const isOnline = useSelector(selectIsOnline);
    const checkedAt = useSelector(selectCheckedAt);
    const [status, setStatus] = useState('checking');

    useEffect(() => {
        if (!userId) {
            return undefined;
        }
        let isCurrent = true;
        setStatus('checking');
        backup.checkCloud().then(
            () => isCurrent && setStatus('confirmed'),
            () => isCurrent && setStatus('failed')
        );
        return () => {
            isCurrent = false;
        };
    }, [backup, userId, isOnline]);

    return {
        status,
        lastCheckText: checkedAt
            ? t('Last checked {{time}}.', {
                  time: formatLocalDateTime(checkedAt)
              })
            : t('Not checked yet.')
    };
}
