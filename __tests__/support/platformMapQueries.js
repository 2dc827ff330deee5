import {act, screen} from '@testing-library/react-native';

/** The props of each react-native-maps element of this type, in order. */
export const getElementProps = type =>
    screen.container
        .queryAll(element => element.type === type)
        .map(element => element.props);

export const getMapProps = () => getElementProps('PlatformMap')[0];

export const emitMapEvent = (name, ...eventArguments) =>
    act(async () => getMapProps()[name](...eventArguments));
