import {copyImplement} from '../../../utils/implement';
import {
    callPreview,
    loadSampleFields,
    loadSampleImplements,
    navigate,
    pressButton,
    pressControl,
    recordJob,
    showKeyboard
} from '../../browser';
import {generateStraightDrive} from '../../drives';
import {BURNDOWN_MIX, SPRAYER} from '../../sampleJobs/sampleImplements';

const getField = (page, name) =>
    page.getByRole('textbox', {name, exact: true}).last();

const pressRole = (page, role, name) =>
    pressControl(page.getByRole(role, {name, exact: true}).last());

const scrollToText = (page, text) =>
    page
        .getByText(text)
        .last()
        .evaluate(element => element.scrollIntoView({block: 'center'}));

async function fillFields(page, textByField) {
    for (const [name, text] of Object.entries(textByField)) {
        await getField(page, name).fill(text);
    }
}

const createImplement = (page, changes) =>
    callPreview(page, 'services.implements.createImplement', {
        ...SPRAYER,
        ...changes
    });

async function openTab(page, expectedText) {
    await navigate(page, 'Home', {screen: 'Implements'});
    await page.getByText(expectedText).waitFor();
}

async function openEditor(page, changes) {
    const {id} = await createImplement(page, changes);
    await navigate(page, 'ImplementForm', {id});
    await getField(page, 'Width').waitFor();
}

async function openMix(page) {
    const {id} = await callPreview(
        page,
        'services.mixes.createMix',
        BURNDOWN_MIX
    );
    await navigate(page, 'MixForm', {id});
    await getField(page, 'Mix name').waitFor();
}

async function openNewJob(page) {
    const fieldsByName = await loadSampleFields(page);
    await loadSampleImplements(page);
    await navigate(page, 'JobForm', {
        fieldId: fieldsByName['North quarter'].id
    });
    await getField(page, 'Job name').waitFor();
}

/** Opens a job whose one pass was partly driven twice, and resolves to its implement. */
async function openJob(page, details) {
    const implement = await createImplement(page);
    const job = await recordJob(page, {
        details: {...copyImplement(implement), ...details},
        passes: [400, 100].map(lengthM => generateStraightDrive({lengthM}))
    });
    await navigate(page, 'JobDetail', {jobId: job.id});
    return implement;
}

const getShutoffOffer = page => page.getByRole('button', {name: 'were turns'});

export default [
    {name: 'empty', arrange: page => openTab(page, 'No implements yet')},
    {
        name: 'list',
        hasAllVariants: true,
        async arrange(page) {
            await loadSampleImplements(page);
            await createImplement(page, {
                name: 'The neighbor’s self-propelled sprayer with the wide boom'
            });
            await openTab(page, 'Burndown mix');
        }
    },
    {name: 'new', arrange: page => navigate(page, 'ImplementForm')},
    {name: 'editor', hasAllVariants: true, arrange: page => openEditor(page)},
    {
        name: 'editor-end',
        hasAllVariants: true,
        async arrange(page) {
            await openEditor(page, {hasAutoShutoff: true});
            await scrollToText(page, 'Off over covered ground');
        }
    },
    {
        name: 'editor-offset-spreader',
        arrange: page =>
            openEditor(page, {
                name: 'Side spreader',
                type: 'spread',
                widthM: 6,
                widthUnit: 'm',
                sectionWidthsM: [],
                rearOffsetM: 2,
                sideOffsetM: 4,
                isTowed: false
            })
    },
    {
        name: 'editor-front-boom',
        arrange: page =>
            openEditor(page, {
                sectionWidthsM: [2, 3, 6, 3, 2],
                rearOffsetM: -3.048,
                isTowed: false
            })
    },
    {
        name: 'editor-keyboard-open',
        async arrange(page) {
            await openEditor(page);
            await getField(page, 'Width').fill('120');
            await showKeyboard(page);
        }
    },
    {
        name: 'editor-errors',
        async arrange(page) {
            await navigate(page, 'ImplementForm');
            await fillFields(page, {
                Width: '0',
                Sections: '17',
                'Planned overlap': '500'
            });
            await pressButton(page, 'Save');
        }
    },
    {
        name: 'editor-position-errors',
        async arrange(page) {
            await openEditor(page);
            await fillFields(page, {
                'Distance from the phone': '',
                'To the side': '300',
                'Tank size': '0'
            });
            await pressButton(page, 'Save');
        }
    },
    {
        name: 'editor-section-error',
        async arrange(page) {
            await openEditor(page);
            await pressRole(page, 'switch', 'Equal sections');
            await fillFields(page, {'Section 3': '16'});
            await pressButton(page, 'Save');
        }
    },
    {
        name: 'delete',
        async arrange(page) {
            await openEditor(page);
            await pressButton(page, 'Delete');
        }
    },
    {name: 'mix', hasAllVariants: true, arrange: openMix},
    {
        name: 'mix-errors',
        async arrange(page) {
            await navigate(page, 'MixForm');
            await fillFields(page, {'Spray volume': '0', Rate: 'a lot'});
            await pressButton(page, 'Save');
        }
    },
    {
        name: 'mix-delete',
        async arrange(page) {
            await openMix(page);
            await pressButton(page, 'Delete');
        }
    },
    {
        name: 'new-job',
        hasAllVariants: true,
        async arrange(page) {
            await openNewJob(page);
            await pressControl(page.getByRole('button', {name: 'Implement: '}));
            await pressControl(
                page.getByRole('radio', {name: 'Pull-type sprayer'})
            );
            await pressButton(page, 'Choose a mix');
            await pressRole(page, 'radio', 'Burndown mix');
            await page.getByText('This field takes').waitFor();
        }
    },
    {
        name: 'new-job-other-width',
        async arrange(page) {
            await openNewJob(page);
            await fillFields(page, {Width: '30'});
        }
    },
    {
        name: 'new-job-implements',
        async arrange(page) {
            await openNewJob(page);
            await pressControl(page.getByRole('button', {name: 'Implement: '}));
        }
    },
    {
        name: 'shutoff-offer',
        hasAllVariants: true,
        async arrange(page) {
            await openJob(page);
            await getShutoffOffer(page).waitFor();
        }
    },
    {
        name: 'shutoff-question',
        async arrange(page) {
            await openJob(page);
            await pressControl(getShutoffOffer(page));
        }
    },
    {
        name: 'shutoff-applied',
        async arrange(page) {
            await openJob(page);
            await pressControl(getShutoffOffer(page));
            await pressButton(page, 'Yes');
            await page.getByText('Remember for').waitFor();
        }
    },
    {
        name: 'job-implement-changed',
        async arrange(page) {
            const {id} = await openJob(page, {hasAutoShutoff: true});
            await callPreview(page, 'services.implements.updateImplement', id, {
                rearOffsetM: 7.62
            });
            await scrollToText(page, 'The implement has changed');
        }
    }
];
