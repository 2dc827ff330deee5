import {createSlice} from '@reduxjs/toolkit';

// A mirror of the account service's state. The access token is not part of it.
const initialState = {
    isAvailable: false,
    userId: null,
    email: null,
    expiredEmail: null,
    requestedEmail: null,
    isKeychainUnreadable: false,
    link: null
};

const accountSlice = createSlice({
    name: 'account',
    initialState,
    reducers: {
        accountStateChanged: (state, action) => action.payload
    }
});

export const {accountStateChanged} = accountSlice.actions;

export const selectAccount = state => state.account;
export const selectUserId = state => state.account.userId;

export const selectIsAutoBackupOn = state =>
    selectUserId(state) !== null &&
    selectUserId(state) === state.preferences.autoBackupUserId;

export default accountSlice.reducer;
