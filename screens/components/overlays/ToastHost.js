import React, {useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import Banner from '../Banner';
import {palette, sizes, spacing} from '../theme';
import {toastMargins} from './toastMargins';

const TOAST_RENDERERS = {
    banner: ({isVisible, props}) =>
        isVisible ? <Banner style={styles.toast} {...props} /> : null
};

/** Displays what `showToast` is given. Mount it once, above the screens. */
const ToastHost = () => {
    const insets = useSafeAreaInsets();
    const {margins} = useSyncExternalStore(
        toastMargins.subscribe,
        toastMargins.getState
    );
    const {top = insets.top, left = 0, right = 0} = margins ?? {};

    return (
        <View testID="toast-area" style={[styles.area, {top, left, right}]}>
            <Toast
                config={TOAST_RENDERERS}
                type="banner"
                topOffset={spacing.sm}
            />
        </View>
    );
};

const styles = StyleSheet.create({
    area: {position: 'absolute', bottom: 0, pointerEvents: 'box-none'},
    toast: {
        width: '92%',
        maxWidth: sizes.dialogWidth,
        boxShadow: `0 4px 16px ${palette.scrim}`
    }
});

export default ToastHost;
