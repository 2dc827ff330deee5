import {createSlice} from '@reduxjs/toolkit';

// A mirror of the account service's state, copied before the first screen. It has no access token.
const accountSlice = createSlice({
    name: 'account',
    initialState: {},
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
