import React from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import useLocationAccessAction from '../../hooks/useLocationAccessAction';
import {selectLocationProblem} from '../../reducers/location_reducer';
import {LOCATION_PROBLEMS} from '../../utils/locationProblems';
import {Card, ListRow, spacing} from '../components';

/** Stands where the field that you are in would, while the app cannot get a position. */
const NoLocationRow = () => {
    const {t} = useTranslation();
    const problem = useSelector(selectLocationProblem);
    const accessAction = useLocationAccessAction();

    if (!problem) {
        return null;
    }
    const {icon, title, actionLabel, command} = LOCATION_PROBLEMS[problem];

    return (
        <Card isFlush style={styles.card}>
            <ListRow
                icon={icon}
                title={t(title)}
                description={t('{{action}} to see which field you are in.', {
                    action: t(actionLabel)
                })}
                onPress={() => accessAction.run(command)}
            />
        </Card>
    );
};

const styles = StyleSheet.create({card: {marginTop: spacing.lg}});

export default NoLocationRow;
