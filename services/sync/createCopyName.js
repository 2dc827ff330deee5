import {t} from 'i18next';

import {LIMITS} from '../../utils/limits';

/** The name of this device's version when both versions of a job or document are kept. */
export function createCopyName(name) {
    const suffix = ` ${t('(copy)')}`;
    let baseName = name;
    while (baseName.length + suffix.length > LIMITS.shortTextLength) {
        baseName = [...baseName].slice(0, -1).join('');
    }
    return baseName + suffix;
}
