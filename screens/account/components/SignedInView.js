import React from 'react';
import {useTranslation} from 'react-i18next';

import {Card, StatusLine} from '../../components';
import AutoBackupRow from './AutoBackupRow';
import PendingActionsBanner from './PendingActionsBanner';
import RestoreCard from './RestoreCard';
import SignedInRows from './SignedInRows';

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
                <SignedInRows />
            </Card>
        </>
    );
};

export default SignedInView;
