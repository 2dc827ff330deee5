import {Linking} from 'react-native';

export const links = {
    getInitialUrl: () => Linking.getInitialURL(),

    subscribe(listener) {
        const subscription = Linking.addEventListener('url', ({url}) =>
            listener(url)
        );
        return () => subscription.remove();
    },

    openUrl: url => Linking.openURL(url)
};
