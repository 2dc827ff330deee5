import {t} from 'i18next';

/** What a boundary drive goes around, as it reads after "Recording" or "Pause". */
export function describeDrive({fieldName: name, purpose}) {
    if (!name) {
        return t('a new field’s boundary');
    }
    return {
        whole: t('the boundary of {{name}}', {name}),
        part: t('a new part of {{name}}', {name}),
        hole: t('a cut-out in {{name}}', {name})
    }[purpose];
}
