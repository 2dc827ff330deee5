import React, {memo, useCallback, useSyncExternalStore} from 'react';

import useAdapters from '../../../../hooks/useAdapters';
import useServices from '../../../../hooks/useServices';
import {subscribeWhileActive} from '../../../../utils/subscribeWhileActive';
import MapShapes from '../../../map/MapShapes';
import {getPaintShape} from '../../../driving/shapes';

const PaintShapes = ({jobId}) => {
    const {coverage} = useServices();
    const {appState} = useAdapters();
    const subscribeToPaint = useCallback(
        listener =>
            subscribeWhileActive(appState, coverage.subscribeToPaint, listener),
        [appState, coverage]
    );
    const paint = useSyncExternalStore(subscribeToPaint, () =>
        coverage.getPaint(jobId)
    );

    return <MapShapes polygons={paint.map(getPaintShape)} />;
};

export default memo(PaintShapes);
