import React from 'react';
import {useTranslation} from 'react-i18next';

import StatusLine from '../../backup/components/StatusLine';
import {Card, Divider} from '../../components';
import AutoBackupRow from './AutoBackupRow';
import DeleteAccountRow from './DeleteAccountRow';
import PendingActionsBanner from './PendingActionsBanner';
import RestoreCard from './RestoreCard';
import SignOutRow from './SignOutRow';

const SignedInView = ({email}) => {
    const {t} = useTranslation();

    return (
        <>
            <Card>
                <StatusLine
                    icon="account-check-outline"
                    tone="success"
                    title={t('Signed in')}
                    description={email}
                />
            </Card>
            <PendingActionsBanner />
            <RestoreCard />
            <Card isFlush>
                <AutoBackupRow />
                <Divider />
                <SignOutRow />
                <Divider />
                <DeleteAccountRow />
            </Card>
        </>
    );
};

export default SignedInView;
