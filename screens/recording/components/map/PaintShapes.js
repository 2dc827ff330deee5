import React, {memo, useCallback, useSyncExternalStore} from 'react';

import useAdapters from '../../../../hooks/useAdapters';
import useServices from '../../../../hooks/useServices';
import {subscribeWhileActive} from '../../../../utils/subscribeWhileActive';
import MapShapes from '../../../map/MapShapes';
import {getPaintShape} from '../../shapes';

const PaintShapes = ({jobId}) => {
    const {recorder} = useServices();
    const {appState} = useAdapters();
    const subscribeToPaint = useCallback(
        listener =>
            subscribeWhileActive(appState, recorder.subscribeToPaint, listener),
        [appState, recorder]
    );
    const paint = useSyncExternalStore(subscribeToPaint, () =>
        recorder.getPaint(jobId)
    );

    return <MapShapes polygons={paint.map(getPaintShape)} />;
};

export default memo(PaintShapes);
