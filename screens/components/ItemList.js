import React from 'react';
import {FlashList} from '@shopify/flash-list';

// An item that arrives at the top, such as a new job, must come into view.
const UNANCHORED = {disabled: true};

/** A FlashList whose items can be tapped while the keyboard is open, as after a search. */
const ItemList = listProps => (
    <FlashList
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...listProps}
    />
);

export default ItemList;
