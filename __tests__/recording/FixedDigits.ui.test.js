import React from 'react';
import {render, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

import FixedDigits from '../../screens/map/FixedDigits';

async function measureCells(text) {
    await render(<FixedDigits text={text} fontSize={46} />);
    return screen
        .getAllByText(/./, {includeHiddenElements: true})
        .map(({props}) => StyleSheet.flatten(props.style).width);
}

test('narrow and wide digits have the same positions', async () => {
    const widths = await measureCells('11.11');

    expect(widths).toEqual(Array(5).fill(expect.any(Number)));
    expect(await measureCells('40.08')).toEqual(widths);
});
