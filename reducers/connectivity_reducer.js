import {createSlice} from '@reduxjs/toolkit';

// Mirrors the state of the connectivity service, copied before the first screen.
const connectivitySlice = createSlice({
    name: 'connectivity',
    initialState: {},
    reducers: {
        connectivityStateChanged: (state, action) => action.payload
    }
});

export const {connectivityStateChanged} = connectivitySlice.actions;

export const selectIsOnline = state => state.connectivity.isOnline;

export default connectivitySlice.reducer;
