import {enterJob, navigate, pressButton} from '../../browser';

async function openJob(page, routeName) {
    const {id} = await enterJob(page);
    await navigate(page, routeName, {jobId: id});
}

async function openNewForm(page) {
    await pressButton(page, 'Menu');
    await pressButton(page, 'Enter a job by hand');
}

export default [
    {name: 'form', arrange: openNewForm},
    {
        name: 'form-errors',
        async arrange(page) {
            await openNewForm(page);
            await pressButton(page, 'Save');
        }
    },
    {
        name: 'edit',
        hasAllVariants: true,
        arrange: page => openJob(page, 'JobForm')
    },
    {
        name: 'detail',
        hasAllVariants: true,
        arrange: page => openJob(page, 'JobDetail')
    },
    {name: 'list', arrange: page => enterJob(page)},
    {
        name: 'field',
        async arrange(page) {
            const {fieldId} = await enterJob(page);
            await navigate(page, 'Field', {fieldId});
        }
    }
];
