import useLayout from '../../hooks/useLayout';

const COMPACT_HEIGHT_LIMIT = 720;

/** Whether the window is so low that secondary controls must give way to the map. */
export default function useIsCompact() {
    return useLayout().height < COMPACT_HEIGHT_LIMIT;
}
