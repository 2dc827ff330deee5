import {useImperativeHandle} from 'react';

export const mapCommands = {
    animateCamera: jest.fn(),
    getCamera: jest.fn(),
    setCamera: jest.fn()
};

// Host element types, so that a test can read the props that they receive.
export const Polygon = 'Polygon';
export const Polyline = 'Polyline';
export const UrlTile = 'UrlTile';
const PlatformMap = 'PlatformMap';

/** This module replaces react-native-maps in the tests of native/. */
const MockPlatformMap = ({ref, ...props}) => {
    useImperativeHandle(ref, () => mapCommands);

    return <PlatformMap {...props} />;
};

export default MockPlatformMap;
