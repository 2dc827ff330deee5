import React, {useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import ApplicationContext from './hooks/ApplicationContext';
import {TapGuardContext} from './hooks/useTapGuard';
import AppNavigator from './routes/AppNavigator';
import {ToastHost} from './screens/components';
import LaunchGate from './screens/launch/LaunchGate';
import KeepAwake from './screens/recording/KeepAwake';
import RenderErrorBoundary from './screens/recovery/RenderErrorBoundary';
import {createTapGuard} from './utils/doubleTap';

const App = ({application}) => {
    const [tapGuard] = useState(() =>
        createTapGuard(application.adapters.clock)
    );

    return (
        <ApplicationContext value={application}>
            <Provider store={application.store}>
                <GestureHandlerRootView style={styles.root}>
                    <SafeAreaProvider>
                        <TapGuardContext value={tapGuard}>
                            <StatusBar barStyle="light-content" />
                            <LaunchGate
                                launchServices={application.launchServices}>
                                <KeepAwake />
                                <RenderErrorBoundary>
                                    <AppNavigator />
                                </RenderErrorBoundary>
                            </LaunchGate>
                            <ToastHost />
                        </TapGuardContext>
                    </SafeAreaProvider>
                </GestureHandlerRootView>
            </Provider>
        </ApplicationContext>
    );
};

const styles = StyleSheet.create({
    root: {flex: 1}
});

export default App;
