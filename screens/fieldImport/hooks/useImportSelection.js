import {useMemo, useState} from 'react';

import {indexFields, searchFields} from '../../fields/fieldRows';

// Those that need a decision come first.
const STATUS_ORDER = ['changed', 'new', 'known', 'repeated'];

export const isSelectable = ({status}) =>
    status === 'new' || status === 'changed';

const listProposedIds = items =>
    items.filter(item => item.isProposed).map(item => item.id);

/** The ImportItems that match `search`, in the order of the list, and which of all are selected. */
export default function useImportSelection(items, search) {
    const [selectedIds, setSelectedIds] = useState(
        () => new Set(listProposedIds(items))
    );
    const entries = useMemo(() => {
        const sortedEntries = indexFields(items);
        return STATUS_ORDER.flatMap(status =>
            sortedEntries.filter(({field}) => field.status === status)
        );
    }, [items]);
    const matches = useMemo(
        () => searchFields(entries, search).map(({field}) => field),
        [entries, search]
    );

    const setSelected = (ids, isSelected) =>
        setSelectedIds(previousIds => {
            const nextIds = new Set(previousIds);
            ids.forEach(id =>
                isSelected ? nextIds.add(id) : nextIds.delete(id)
            );
            return nextIds;
        });

    return {
        matches,
        selectedIds,
        selectedItems: items.filter(item => selectedIds.has(item.id)),
        toggleItem: item =>
            isSelectable(item) &&
            setSelected([item.id], !selectedIds.has(item.id)),
        // A boundary that the user made is replaced only by a tap on its own row.
        selectMatches: () => setSelected(listProposedIds(matches), true),
        clearMatches: () =>
            setSelected(
                matches.map(item => item.id),
                false
            )
    };
}
