import React, {useState} from 'react';

import {Button} from '../components';
import UsageSheet from './components/UsageSheet';

/** Opens the sheet that asks what is left in the tank, or how much the job really used. */
const UsageButton = ({
    job,
    passes,
    label,
    isInitiallyOpen = false,
    onClose
}) => {
    const [isSheetVisible, setIsSheetVisible] = useState(isInitiallyOpen);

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
            {isSheetVisible && (
                <UsageSheet job={job} passes={passes} onClose={handleClose} />
            )}
        </>
    );
};

export default UsageButton;
