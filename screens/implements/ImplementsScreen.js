import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IMPLEMENTS_QUERY, MIXES_QUERY} from '../../hooks/implementQueries';
import useQuery from '../../hooks/useQuery';
import {
    AppText,
    Button,
    Card,
    EmptyState,
    FailureState,
    LoadingState,
    palette,
    Screen,
    SectionHeading
} from '../components';
import MainMenu from '../jobs/MainMenu';
import ImplementRow from './ImplementRow';
import MixRow from './MixRow';

const ImplementsScreen = ({navigation}) => {
    const {t} = useTranslation();
    const implementList = useQuery(IMPLEMENTS_QUERY);
    const mixList = useQuery(MIXES_QUERY);
    const [isMenuVisible, setIsMenuVisible] = useState(false);
    const statuses = [implementList.status, mixList.status];
    const implementHint = t(
        'Save a sprayer, spreader or planter once. Each job then knows its width, sections and tank.'
    );

    const handleRetry = () => {
        implementList.retry();
        mixList.retry();
    };

    const renderAddMix = buttonProps => (
        <Button
            onPress={() => navigation.navigate('MixForm')}
            {...buttonProps}
        />
    );

    const renderHint = text => (
        <AppText color={palette.secondaryText}>{text}</AppText>
    );

    const renderImplement = implement => (
        <Card isFlush key={implement.id}>
            <ImplementRow
                implement={implement}
                onPress={() =>
                    navigation.navigate('ImplementForm', {id: implement.id})
                }
            />
        </Card>
    );

    const renderMix = mix => (
        <Card isFlush key={mix.id}>
            <MixRow
                mix={mix}
                onPress={() => navigation.navigate('MixForm', {id: mix.id})}
            />
        </Card>
    );

    const renderBody = () => {
        if (statuses.includes('failed')) {
            return (
                <FailureState
                    title={t('Your implements did not open')}
                    onRetry={handleRetry}
                />
            );
        }
        if (statuses.includes('loading')) {
            return <LoadingState label={t('Opening your implements')} />;
        }
        const hasImplements = implementList.value.length > 0;
        const hasMixes = mixList.value.length > 0;
        if (!hasImplements && !hasMixes) {
            return (
                <EmptyState
                    icon="tractor"
                    title={t('No implements yet')}
                    hint={implementHint}>
                    {renderAddMix({
                        variant: 'plain',
                        label: t('Or start with a mix')
                    })}
                </EmptyState>
            );
        }
        return (
            <>
                {hasImplements
                    ? implementList.value.map(renderImplement)
                    : renderHint(implementHint)}
                <SectionHeading>{t('Mixes')}</SectionHeading>
                {hasMixes
                    ? mixList.value.map(renderMix)
                    : renderHint(
                          t(
                              'Save products and rates that you use again, and pick them in New Job.'
                          )
                      )}
                {renderAddMix({
                    variant: 'outline',
                    icon: 'plus',
                    label: t('Add mix')
                })}
            </>
        );
    };

    return (
        <Screen
            title={t('Implements')}
            action={{
                icon: 'menu',
                label: t('Menu'),
                onPress: () => setIsMenuVisible(true)
            }}
            floatingAction={{
                icon: 'plus',
                label: t('Add implement'),
                onPress: () => navigation.navigate('ImplementForm')
            }}>
            {renderBody()}
            <MainMenu
                isVisible={isMenuVisible}
                onClose={() => setIsMenuVisible(false)}
            />
        </Screen>
    );
};

export default ImplementsScreen;
