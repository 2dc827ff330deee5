import React from 'react';
import {useTranslation} from 'react-i18next';

import {Card, Divider, StatusLine} from '../../components';
import AutoBackupRow from './AutoBackupRow';
import BackUpNowRow from './BackUpNowRow';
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
                <BackUpNowRow />
                <Divider />
                <SignOutRow />
                <Divider />
                <DeleteAccountRow />
            </Card>
        </>
    );
};

export default SignedInView;
