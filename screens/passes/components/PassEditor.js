import React, {useMemo, useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import useAction from '../../../hooks/useAction';
import useServices from '../../../hooks/useServices';
import {Button, MapScreen, ProgressBar} from '../../components';
import JobMap from '../../jobDetail/components/JobMap';
import {buildPassLines} from '../trimming';
import PassSummary from './PassSummary';
import TrimControls from './TrimControls';

const PassEditor = ({jobId, title, pass, points}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {jobs} = useServices();
    const [draftLastIndex, setDraftLastIndex] = useState(null);

    const savedLastIndex = Math.max(
        Math.min(pass.trimIndex ?? points.length, points.length) - 1,
        0
    );
    const lastIndex = draftLastIndex ?? savedLastIndex;
    const lines = useMemo(
        () => buildPassLines(points, lastIndex),
        [points, lastIndex]
    );

    const edit = useAction(async applyEdit => {
        await applyEdit({onProgress: edit.onProgress});
        setDraftLastIndex(null);
    });
    const excludePass = isExcluded =>
        edit.run(options =>
            jobs.excludePass(jobId, pass.id, isExcluded, options)
        );
    const trimPass = trimIndex =>
        edit.run(options => jobs.trimPass(jobId, pass.id, trimIndex, options));

    const renderFooter = () => {
        if (edit.isPending) {
            return (
                <ProgressBar
                    label={t('Updating the totals')}
                    progress={edit.progress}
                />
            );
        }
        if (pass.isRecording) {
            return (
                <Button
                    variant="outline"
                    label={t('Done')}
                    onPress={navigation.goBack}
                />
            );
        }
        if (pass.isExcluded) {
            return (
                <Button
                    icon="undo"
                    label={t('Include this pass')}
                    onPress={() => excludePass(false)}
                />
            );
        }
        if (lastIndex !== savedLastIndex) {
            const trimIndex =
                lastIndex < points.length - 1 ? lastIndex + 1 : null;
            return (
                <Button
                    icon="content-cut"
                    label={t('End the pass here')}
                    onPress={() => trimPass(trimIndex)}
                />
            );
        }
        return (
            <Button
                variant="outline"
                icon="eye-off-outline"
                label={t('Exclude this pass')}
                onPress={() => excludePass(true)}
            />
        );
    };

    return (
        <MapScreen
            title={title}
            isMapPinned
            map={<JobMap jobId={jobId} highlightedLines={lines} />}
            onBack={navigation.goBack}
            footer={renderFooter()}>
            <PassSummary pass={pass} onUndoTrim={() => trimPass(null)} />
            {!pass.isRecording && !pass.isExcluded && (
                <TrimControls
                    points={points}
                    utcOffsetMinutes={pass.utcOffsetMinutes}
                    lastIndex={lastIndex}
                    onChange={setDraftLastIndex}
                />
            )}
        </MapScreen>
    );
};

export default PassEditor;
