import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';

import useLayout from '../../hooks/useLayout';

/** True while the keyboard is open on a phone on its side, which leaves room for about one field. */
export default function useIsShortWithKeyboard() {
    const {isShort} = useLayout();
    const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener('keyboardDidShow', () =>
                setIsKeyboardVisible(true)
            ),
            Keyboard.addListener('keyboardDidHide', () =>
                setIsKeyboardVisible(false)
            )
        ];
        return () =>
            subscriptions.forEach(subscription => subscription.remove());
    }, []);

    return isShort && isKeyboardVisible;
}
