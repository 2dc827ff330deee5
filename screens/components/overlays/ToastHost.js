import React from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import Banner from '../Banner';
import {palette, sizes, spacing} from '../theme';

const TOAST_RENDERERS = {
    banner: ({isVisible, props}) =>
        isVisible ? <Banner style={styles.toast} {...props} /> : null
};

/** Displays what `showToast` is given. Mount it once, above the screens. */
const ToastHost = () => {
    const insets = useSafeAreaInsets();

    return (
        <Toast
            config={TOAST_RENDERERS}
            type="banner"
            topOffset={insets.top + spacing.sm}
        />
    );
};

const styles = StyleSheet.create({
    toast: {
        width: '92%',
        maxWidth: sizes.dialogWidth,
        boxShadow: `0 4px 16px ${palette.scrim}`
    }
});

export default ToastHost;
