import {createSlice} from '@reduxjs/toolkit';

const connectivitySlice = createSlice({
    name: 'connectivity',
    initialState: {isOnline: true},
    reducers: {
        connectivityStateChanged: (state, action) => action.payload
    }
});

export const {connectivityStateChanged} = connectivitySlice.actions;

export const selectIsOnline = state => state.connectivity.isOnline;

export default connectivitySlice.reducer;
