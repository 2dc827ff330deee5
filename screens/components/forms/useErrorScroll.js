import {
    createContext,
    useContext,
    useEffect,
    useMemo,
    useRef,
    useState
} from 'react';

// Leaves room for the field's label, also at the largest text size.
const LABEL_CLEARANCE = 40;

/** Signals the field named by `target` to call `scrollToInput`. */
export const ErrorScrollContext = createContext({target: null});

/** Makes the view in `ref` the one that is scrolled to for an error of the field `name`. */
export function useErrorTarget(name, ref) {
    const {target, scrollToInput} = useContext(ErrorScrollContext);

    useEffect(() => {
        if (target === name) {
            scrollToInput(ref.current);
        }
    }, [target, name, ref, scrollToInput]);
}

/**
 * Scrolls a field into view, also one that mounts only as its section opens.
 * `contentRef` goes on the ScrollView's first child.
 */
export default function useErrorScroll() {
    const scrollRef = useRef(null);
    const contentRef = useRef(null);
    const [target, setTarget] = useState(null);

    const context = useMemo(
        () => ({
            target,
            scrollToInput(input) {
                input.measureLayout(contentRef.current, (_x, y) =>
                    scrollRef.current?.scrollTo({
                        y: Math.max(0, y - LABEL_CLEARANCE)
                    })
                );
                setTarget(null);
            }
        }),
        [target]
    );

    return {scrollRef, contentRef, context, scrollToField: setTarget};
}
