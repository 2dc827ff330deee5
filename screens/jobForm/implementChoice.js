// The job's implement among the form's values, and the type and width that follow it.
import {copyImplement} from '../../utils/implement';
import {getWidthText, parseWidthM} from '../../utils/width';

// The width's text is rounded to a millimeter.
const WIDTH_TOLERANCE_M = 0.001;

const getEnteredWidthM = ({storedWidthM, width, widthUnit}) =>
    storedWidthM ?? parseWidthM(width, widthUnit);

export const hasOtherWidth = values =>
    values.implement !== null &&
    !(
        Math.abs(getEnteredWidthM(values) - values.implement.widthM) <
        WIDTH_TOLERANCE_M
    );

/**
 * The implement that the job gets, or null. Another width typed over a proposal
 * usually means another machine, which must not inherit its offsets and tank.
 */
export const getChosenImplement = values =>
    values.isImplementProposed && hasOtherWidth(values)
        ? null
        : values.implement;

/** `values` with `implement` and its type and width, or with none for null. */
export const applyImplement = (
    values,
    implement,
    {isProposed = false} = {}
) => ({
    ...values,
    implement,
    isImplementProposed: isProposed,
    ...(implement && {
        implementType: implement.type,
        width: getWidthText(implement.widthM, implement.widthUnit),
        widthUnit: implement.widthUnit,
        storedWidthM: implement.widthM
    })
});

/** The job service scales the sections to the width. */
export function toImplementDetails(values) {
    const implement = getChosenImplement(values);
    const isUnchanged = implement !== null && !hasOtherWidth(values);
    return {
        // At another width the copy is the job's alone, and no longer follows the implement.
        implementId: isUnchanged ? implement.id : null,
        implement: implement && copyImplement(implement).implement,
        implementType: implement?.type ?? values.implementType,
        widthM: isUnchanged ? implement.widthM : getEnteredWidthM(values),
        widthUnit: values.widthUnit,
        hasAutoShutoff:
            values.shutoffAnswer ?? implement?.hasAutoShutoff ?? false
    };
}
