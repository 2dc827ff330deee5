import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../../components';
import SignOutDialog from './SignOutDialog';

const SignOutRow = () => {
    const {t} = useTranslation();
    const [isDialogVisible, setIsDialogVisible] = useState(false);

    return (
        <>
            <ListRow
                icon="logout"
                title={t('Sign out')}
                trailing={null}
                onPress={() => setIsDialogVisible(true)}
            />
            {isDialogVisible && (
                <SignOutDialog onClose={() => setIsDialogVisible(false)} />
            )}
        </>
    );
};

export default SignOutRow;
