import React, {Fragment, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import useUnits from '../../../hooks/useUnits';
import {Button, Card, Divider, ListRow, SectionHeading} from '../../components';
import {describePass, getPassState} from '../../passes/describePass';

const PAGE_SIZE = 20;

const PassList = ({jobId, passes}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const units = useUnits();
    const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

    if (passes.length === 0) {
        return null;
    }

    return (
        <>
            <SectionHeading>{t('Passes')}</SectionHeading>
            <Card isFlush>
                {passes.slice(0, visibleCount).map((pass, index) => {
                    const title = t('Pass {{number}}', {number: index + 1});
                    const {icon, label} = getPassState(pass);

                    return (
                        <Fragment key={pass.id}>
                            {index > 0 && <Divider />}
                            <ListRow
                                icon={icon}
                                title={label ? `${title} · ${label}` : title}
                                description={describePass(pass, units)}
                                onPress={() =>
                                    navigation.navigate('Pass', {
                                        jobId,
                                        passId: pass.id,
                                        title
                                    })
                                }
                            />
                        </Fragment>
                    );
                })}
            </Card>
            {passes.length > visibleCount && (
                <Button
                    variant="plain"
                    label={t('Show more passes')}
                    onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
                />
            )}
        </>
    );
};

export default PassList;
