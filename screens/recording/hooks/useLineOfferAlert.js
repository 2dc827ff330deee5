import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectTotal} from '../../driving/selectors';

// An offer that is left unanswered stops covering the map after this much work.
const OFFER_DURATION_S = 60;

/** The offer of the line that was used last in the job's field, as Alert props. */
export default function useLineOfferAlert(
    job,
    {offeredLine, lines, selectLine}
) {
    const {t} = useTranslation();
    const hasJustBegun = useSelector(
        state =>
            Math.max(job.durationS, selectTotal(state, job.id, 'durationS')) <
            OFFER_DURATION_S
    );

    return offeredLine && hasJustBegun
        ? {
              id: 'lineOffer',
              icon: 'steering',
              title: 'Steer by “{{name}}”?',
              message:
                  lines.length > 1 ? 'Your other lines are under Tools.' : null,
              values: {name: offeredLine.name},
              actions: [
                  {
                      label: t('Use this line'),
                      onPress: () => selectLine(offeredLine)
                  },
                  {
                      label: t('Not now'),
                      variant: 'light',
                      onPress: () => selectLine(null)
                  }
              ]
          }
        : null;
}
