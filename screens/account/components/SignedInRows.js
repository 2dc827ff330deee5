import React from 'react';

import {Divider} from '../../components';
import BackUpNowRow from './BackUpNowRow';
import DeleteAccountRow from './DeleteAccountRow';
import SignOutRow from './SignOutRow';

/** The rows that follow Auto backup in its card while an account is signed in. */
const SignedInRows = () => (
    <>
        <Divider />
        <BackUpNowRow />
        <Divider />
        <SignOutRow />
        <Divider />
        <DeleteAccountRow />
    </>
);

export default SignedInRows;
