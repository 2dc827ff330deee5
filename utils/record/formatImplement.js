// An Implement and a Mix as text. An absent value gives null.
import {t} from 'i18next';

import {formatNumber} from '../format';
import {IMPLEMENT_TYPES} from '../implementTypes';
import {formatWidth, getWidthText} from '../width';
import {formatRate, joinTexts} from './formatRecord';

const formatCapacity = ({capacity, capacityUnit}) =>
    capacity === null ? null : `${formatNumber(capacity, 3)} ${capacityUnit}`;

/** "5 × 18 ft" or "20 + 3 × 10 + 20 ft" */
function formatSections({sectionWidthsM, widthUnit}) {
    const runs = [];
    for (const widthM of sectionWidthsM) {
        const text = getWidthText(widthM, widthUnit);
        if (text === runs.at(-1)?.text) {
            runs.at(-1).count += 1;
        } else {
            runs.push({text, count: 1});
        }
    }
    const terms = runs.map(({text, count}) =>
        count > 1 ? `${count} × ${text}` : text
    );
    return terms.length > 0 ? `${terms.join(' + ')} ${widthUnit}` : null;
}

/** `positiveKey` and `negativeKey` are translation keys. */
const formatOffset = (offsetM, widthUnit, positiveKey, negativeKey) =>
    offsetM === 0
        ? null
        : t(offsetM > 0 ? positiveKey : negativeKey, {
              distance: formatWidth(Math.abs(offsetM), widthUnit)
          });

export const formatRearOffset = ({rearOffsetM, widthUnit}) =>
    formatOffset(
        rearOffsetM,
        widthUnit,
        '{{distance}} behind',
        '{{distance}} ahead'
    );

export const formatSideOffset = ({sideOffsetM, widthUnit}) =>
    formatOffset(
        sideOffsetM,
        widthUnit,
        '{{distance}} to the right',
        '{{distance}} to the left'
    );

/** "90 ft · 5 sections · 1,000 gal" */
export const formatImplementSummary = implement =>
    joinTexts(
        [
            formatWidth(implement.widthM, implement.widthUnit),
            implement.sectionWidthsM.length > 1 &&
                t('{{count}} sections', {
                    count: implement.sectionWidthsM.length
                }),
            formatCapacity(implement),
            implement.hasAutoShutoff && t('off over covered ground')
        ],
        ' · '
    );

/** `{label, value}` for each measurement. */
export const listImplementDetails = implement => [
    {
        label: t('Width'),
        value: formatWidth(implement.widthM, implement.widthUnit)
    },
    {label: t('Sections'), value: formatSections(implement)},
    {
        label: t('Position'),
        value: joinTexts(
            [
                implement.isTowed ? t('Towed') : t('Mounted'),
                formatRearOffset(implement),
                formatSideOffset(implement)
            ],
            ', '
        )
    },
    {
        label: t('Planned overlap'),
        value:
            implement.plannedOverlapM > 0
                ? formatWidth(implement.plannedOverlapM, implement.widthUnit)
                : null
    },
    {
        label: t(IMPLEMENT_TYPES[implement.type].capacityLabel),
        value: formatCapacity(implement)
    }
];

/** "Glyphosate 41%, AMS · 15 gal/ac": the spray volume, or else the rate of the only product. */
export const formatMixSummary = ({products, sprayVolume, sprayVolumeUnit}) =>
    joinTexts(
        [
            joinTexts(
                products.map(product => product.name),
                ', '
            ),
            formatRate(sprayVolume, sprayVolumeUnit) ??
                (products.length === 1 &&
                    formatRate(products[0].rate, products[0].rateUnit))
        ],
        ' · '
    );

/** What the record says about automatic shut-off; null when the job did not use it. */
export const formatShutoff = job =>
    job.hasAutoShutoff && !job.enteredWork
        ? t('Used: counted as off over covered ground')
        : null;
