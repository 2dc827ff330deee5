import {createContext, useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** The edge that the tab bar takes, 'bottom' or 'left'; null outside the tabs. */
export const TabBarPositionContext = createContext(null);

/** The safe area insets, without the one that a tab bar already keeps clear. */
export default function useScreenInsets() {
    const insets = useSafeAreaInsets();
    const tabBarPosition = useContext(TabBarPositionContext);

    return tabBarPosition ? {...insets, [tabBarPosition]: 0} : insets;
}
