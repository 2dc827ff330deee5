import {t} from 'i18next';

const COUNT_TEXTS_BY_KIND = {
    job: '{{count}} jobs',
    field: '{{count}} fields',
    flag: '{{count}} flags',
    guidanceLine: '{{count}} guidance lines',
    implement: '{{count}} implements',
    mix: '{{count}} mixes'
};

/** Counts `items`, which have a `kind`: "2 jobs, 1 field and 3 flags". */
export function describeItems(items) {
    const texts = Object.entries(COUNT_TEXTS_BY_KIND).flatMap(
        ([kind, text]) => {
            const count = items.filter(item => item.kind === kind).length;
            return count > 0 ? [t(text, {count})] : [];
        }
    );
    return texts.length > 1
        ? t('{{others}} and {{last}}', {
              others: texts.slice(0, -1).join(', '),
              last: texts.at(-1)
          })
        : texts[0];
}
