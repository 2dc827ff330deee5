import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import useQuery from '../../../hooks/useQuery';
import useUnits from '../../../hooks/useUnits';
import {formatArea} from '../../../utils/format';
import {IMPLEMENT_TYPES} from '../../../utils/implementTypes';
import {isOfferCandidate, SHUTOFF_OFFER_QUERY} from '../shutoffOffer';
import useShutoffChange from './useShutoffChange';

// The estimate costs a recalculation, which would slow the screen's transition and first paint.
const ESTIMATE_DELAY_MS = 500;

function useShutoffSavingM2(job) {
    const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
    const isCandidate = isOfferCandidate(job);

    useEffect(() => {
        if (!isCandidate) {
            return undefined;
        }
        const timer = setTimeout(
            () => setHasDelayElapsed(true),
            ESTIMATE_DELAY_MS
        );
        return () => clearTimeout(timer);
    }, [isCandidate]);

    return useQuery(SHUTOFF_OFFER_QUERY, hasDelayElapsed ? job.id : null).value;
}

/** Asks whether the implement was off in turns, until the user has answered on any device. */
export default function useShutoffOffer(job) {
    const {t} = useTranslation();
    const units = useUnits();
    const savingM2 = useShutoffSavingM2(job);
    const shutoff = useShutoffChange(job);
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const question =
        savingM2 && !job.isShutoffAnswered && !shutoff.isPending
            ? t('{{area}} were turns over covered ground. {{question}}', {
                  area: formatArea(savingM2, units),
                  question: t(
                      IMPLEMENT_TYPES[job.implementType].shutoffQuestion
                  )
              })
            : null;

    return {
        question,
        shutoff,
        isSheetVisible:
            isSheetOpen &&
            Boolean(question || shutoff.isPending || shutoff.change),
        openSheet: () => setIsSheetOpen(true),
        closeSheet: () => setIsSheetOpen(false)
    };
}
