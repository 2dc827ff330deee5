import {useState} from 'react';

/** `[size, onLayout]`. `size` is null until the view has an area. */
export default function useViewSize() {
    const [size, setSize] = useState(null);

    const handleLayout = event => {
        const {width, height} = event.nativeEvent.layout;
        // A screen beneath another can report a size of 0.
        if (width > 0 && height > 0) {
            setSize({width, height});
        }
    };

    return [size, handleLayout];
}
