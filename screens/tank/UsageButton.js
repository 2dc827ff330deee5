import React, {useState} from 'react';

import {Button} from '../components';
import UsageSheet from './components/UsageSheet';
import useIntervention from './hooks/useIntervention';

/** Opens the sheet that asks what is left in the tank, or how much the job really used. */
const UsageButton = ({
    job,
    passes,
    label,
    isInitiallyOpen = false,
    onClose
}) => {
    const [isSheetVisible, setIsSheetVisible] = useState(isInitiallyOpen);
    const {value: intervention, status} = useIntervention(job);

    const handleClose = () => {
        setIsSheetVisible(false);
        onClose?.();
    };

    return (
        <>
            <Button
                variant="outline"
                icon="scale-balance"
                label={label}
                onPress={() => setIsSheetVisible(true)}
            />
            {isSheetVisible && status !== 'loading' && (
                <UsageSheet
                    job={job}
                    passes={passes}
                    intervention={intervention}
                    onClose={handleClose}
                />
            )}
        </>
    );
};

export default UsageButton;
