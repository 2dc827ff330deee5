import {useWindowDimensions} from 'react-native';

const TABLET_MINIMUM_SIDE = 600;
const SHORT_HEIGHT_LIMIT = 500;

/** The window's size and class. `isShort` is a phone on its side. */
export default function useLayout() {
    const {width, height} = useWindowDimensions();

    return {
        width,
        height,
        isLandscape: width > height,
        isTablet: Math.min(width, height) >= TABLET_MINIMUM_SIDE,
        isShort: height < SHORT_HEIGHT_LIMIT
    };
}
