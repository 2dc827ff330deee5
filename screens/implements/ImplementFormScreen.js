import React from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import useLayout from '../../hooks/useLayout';
import {selectPreferences} from '../../reducers/preferences_reducer';
import {IMPLEMENT_MEMBERS, pickMembers} from '../../utils/entities';
import {spacing} from '../components';
import DocumentEditor from './DocumentEditor';
import ImplementDiagram from './components/ImplementDiagram';
import ImplementFormFields from './components/ImplementFormFields';
import {IMPLEMENT_FORM} from './implementForm';

const DIAGRAM_HEIGHT = 200;
// In a lower window, a pinned diagram and the keyboard leave no room for a field.
const MINIMUM_PINNING_HEIGHT = 700;

/** Edits the implement `id`, or creates one. */
const ImplementFormScreen = ({route: {params}}) => {
    const {isLandscape, height} = useLayout();
    const isPinned = height >= MINIMUM_PINNING_HEIGHT;
    const {defaultWidthM, defaultWidthUnit} = useSelector(selectPreferences);
    const diagram = !isLandscape && (
        <ImplementDiagram style={styles.portrait} />
    );

    return (
        <DocumentEditor
            definition={IMPLEMENT_FORM}
            id={params?.id}
            template={pickMembers(
                {widthM: defaultWidthM, widthUnit: defaultWidthUnit},
                IMPLEMENT_MEMBERS
            )}
            sidePane={isLandscape && <ImplementDiagram style={styles.pane} />}
            topPane={isPinned && diagram}>
            <ImplementFormFields diagram={!isPinned && diagram} />
        </DocumentEditor>
    );
};

const styles = StyleSheet.create({
    pane: {
        flex: 1,
        margin: spacing.lg,
        marginRight: 0,
        marginBottom: spacing.xl
    },
    portrait: {height: DIAGRAM_HEIGHT, flexShrink: 1}
});

export default ImplementFormScreen;
