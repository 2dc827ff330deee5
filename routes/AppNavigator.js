import React from 'react';
import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useSelector} from 'react-redux';

import {selectPreferences} from '../reducers/preferences_reducer';
import AccountNotices from '../screens/account/AccountNotices';
import SignInScreen from '../screens/account/SignInScreen';
import DrawBoundaryScreen from '../screens/boundaryDraw/DrawBoundaryScreen';
import DriveBoundaryScreen from '../screens/boundaryDrive/DriveBoundaryScreen';
import BoundaryFromJobScreen from '../screens/boundaryFromJob/BoundaryFromJobScreen';
import FieldScreen from '../screens/fieldDetail/FieldScreen';
import FieldFlagsScreen from '../screens/fieldFlags/FieldFlagsScreen';
import JobFlagsScreen from '../screens/fieldFlags/JobFlagsScreen';
import GuidanceLinesScreen from '../screens/guidanceLines/GuidanceLinesScreen';
import FieldFormScreen from '../screens/fieldForm/FieldFormScreen';
import ImportFieldsScreen from '../screens/fieldImport/ImportFieldsScreen';
import ImplementFormScreen from '../screens/implements/ImplementFormScreen';
import MixFormScreen from '../screens/mixForm/MixFormScreen';
import JobDetailScreen from '../screens/jobDetail/JobDetailScreen';
import JobFormScreen from '../screens/jobForm/JobFormScreen';
import MoreScreen from '../screens/more/MoreScreen';
import DownloadNotices from '../screens/offlineMaps/DownloadNotices';
import OfflineMapsScreen from '../screens/offlineMaps/OfflineMapsScreen';
import PassScreen from '../screens/passes/PassScreen';
import RecordingNotices from '../screens/recording/RecordingNotices';
import RecordingScreen from '../screens/recording/RecordingScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import WelcomeScreen from '../screens/welcome/WelcomeScreen';
import HomeTabs from './HomeTabs';
import {navigationRef} from '../screens/navigationRef';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {headerShown: false, statusBarStyle: 'light'};

// On these screens a drag pans the map, moves a slider or could discard typed text.
const WITHOUT_BACK_SWIPE = {gestureEnabled: false};

const AppNavigator = () => {
    const hasSeenWarnings = useSelector(
        state => selectPreferences(state).hasSeenWarnings
    );

    if (!hasSeenWarnings) {
        return <WelcomeScreen />;
    }

    return (
        <NavigationContainer ref={navigationRef}>
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                <Stack.Screen name="Home" component={HomeTabs} />
                <Stack.Screen name="Field" component={FieldScreen} />
                <Stack.Screen
                    name="ImportFields"
                    component={ImportFieldsScreen}
                    options={WITHOUT_BACK_SWIPE}
                />
                <Stack.Screen name="FieldFlags" component={FieldFlagsScreen} />
                <Stack.Screen name="JobFlags" component={JobFlagsScreen} />
                <Stack.Screen
                    name="GuidanceLines"
                    component={GuidanceLinesScreen}
                />
                <Stack.Screen
                    name="FieldForm"
                    component={FieldFormScreen}
                    options={WITHOUT_BACK_SWIPE}
                />
                <Stack.Screen
                    name="ImplementForm"
                    component={ImplementFormScreen}
                    options={WITHOUT_BACK_SWIPE}
                />
                <Stack.Screen
                    name="MixForm"
                    component={MixFormScreen}
                    options={WITHOUT_BACK_SWIPE}
                />
                <Stack.Screen
                    name="JobForm"
                    component={JobFormScreen}
                    options={WITHOUT_BACK_SWIPE}
                />
                <Stack.Screen
                    name="Recording"
                    component={RecordingScreen}
                    options={WITHOUT_BACK_SWIPE}
                />
                <Stack.Screen
                    name="DrawBoundary"
                    component={DrawBoundaryScreen}
                    options={WITHOUT_BACK_SWIPE}
                />
                <Stack.Screen
                    name="DriveBoundary"
                    component={DriveBoundaryScreen}
                    options={WITHOUT_BACK_SWIPE}
                />
                <Stack.Screen
                    name="BoundaryFromJob"
                    component={BoundaryFromJobScreen}
                />
                <Stack.Screen name="JobDetail" component={JobDetailScreen} />
                <Stack.Screen
                    name="Pass"
                    component={PassScreen}
                    options={WITHOUT_BACK_SWIPE}
                />
                <Stack.Screen
                    name="OfflineMaps"
                    component={OfflineMapsScreen}
                />
                <Stack.Screen name="Settings" component={SettingsScreen} />
                <Stack.Screen name="SignIn" component={SignInScreen} />
                <Stack.Screen name="More" component={MoreScreen} />
            </Stack.Navigator>
            <RecordingNotices />
            <AccountNotices />
            <DownloadNotices />
        </NavigationContainer>
    );
};

export default AppNavigator;
