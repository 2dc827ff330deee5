import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {FIELD_QUERY} from '../../hooks/fieldQueries';
import useGuidanceLines from '../../hooks/useGuidanceLines';
import useQuery from '../../hooks/useQuery';
import {
    Button,
    Card,
    EmptyState,
    FailureState,
    LoadingState,
    Screen
} from '../components';
import LineSheet from './components/LineSheet';
import LineListRow from './LineListRow';

/** The saved lines of the route's `fieldId`, or of its `jobId` for a job without a field. */
const GuidanceLinesScreen = ({navigation, route}) => {
    const {t} = useTranslation();
    const {value: lines, status, retry} = useGuidanceLines(route.params);
    const field = useQuery(FIELD_QUERY, route.params.fieldId).value;
    const [openLine, setOpenLine] = useState(null);

    return (
        <Screen
            title={
                field
                    ? t('Lines in {{name}}', {name: field.name})
                    : t('Guidance lines')
            }
            onBack={navigation.goBack}>
            {status === 'loading' && (
                <LoadingState label={t('Loading lines…')} />
            )}
            {status === 'failed' && (
                <FailureState
                    title={t('The lines did not load')}
                    onRetry={retry}
                />
            )}
            {lines?.length === 0 && (
                <EmptyState
                    icon="steering"
                    title={t('No guidance lines yet')}
                    hint={t(
                        'Set one under Tools while you record. It is saved here for the next visit.'
                    )}>
                    {field && (
                        <Button
                            variant="outline"
                            icon="plus"
                            label={t('New job here')}
                            onPress={() =>
                                navigation.navigate('JobForm', {
                                    fieldId: field.id
                                })
                            }
                        />
                    )}
                </EmptyState>
            )}
            {lines?.map(line => (
                <Card key={line.id} isFlush>
                    <LineListRow
                        line={line}
                        outline={field?.outline}
                        onPress={() => setOpenLine(line)}
                    />
                </Card>
            ))}
            {openLine && (
                <LineSheet line={openLine} onClose={() => setOpenLine(null)} />
            )}
        </Screen>
    );
};

export default GuidanceLinesScreen;
