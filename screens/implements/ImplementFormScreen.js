import React from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import useLayout from '../../hooks/useLayout';
import {selectPreferences} from '../../reducers/preferences_reducer';
import {IMPLEMENT_MEMBERS, pickMembers} from '../../utils/entities';
import {spacing} from '../components';
import DocumentEditor from './components/DocumentEditor';
import ImplementDiagram from './components/ImplementDiagram';
import ImplementFormFields from './components/ImplementFormFields';
import {IMPLEMENT_FORM} from './implementForm';

const DIAGRAM_HEIGHT = 210;

/** Edits the implement `id`, or creates one. */
const ImplementFormScreen = ({route: {params}}) => {
    const {isLandscape} = useLayout();
    const {defaultWidthM, defaultWidthUnit} = useSelector(selectPreferences);

    return (
        <DocumentEditor
            definition={IMPLEMENT_FORM}
            id={params?.id}
            template={pickMembers(
                {widthM: defaultWidthM, widthUnit: defaultWidthUnit},
                IMPLEMENT_MEMBERS
            )}
            sidePane={isLandscape && <ImplementDiagram style={styles.pane} />}>
            <ImplementFormFields
                diagram={
                    !isLandscape && <ImplementDiagram style={styles.inline} />
                }
            />
        </DocumentEditor>
    );
};

const styles = StyleSheet.create({
    pane: {flex: 1, margin: spacing.lg, marginRight: 0},
    inline: {height: DIAGRAM_HEIGHT}
});

export default ImplementFormScreen;
