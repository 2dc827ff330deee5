import {navigate, pressButton, pressControl, recordJob} from '../../browser';

async function openJobDetail(page, params, details) {
    const job = await recordJob(page, {details});
    await navigate(page, 'JobDetail', {jobId: job.id, ...params});
}

const scrollToText = (page, text, block) =>
    page
        .getByText(text)
        .last()
        .evaluate(
            (element, value) => element.scrollIntoView({block: value}),
            block
        );

export default [
    {
        name: 'products',
        hasAllVariants: true,
        async arrange(page) {
            await openJobDetail(page);
            await scrollToText(page, 'Totals are the rate', 'end');
        }
    },
    {
        name: 're-entry',
        async arrange(page) {
            await openJobDetail(page);
            await scrollToText(page, 'Re-entry allowed', 'center');
        }
    },
    {
        name: 'days-and-weather',
        async arrange(page) {
            await openJobDetail(page);
            await scrollToText(page, 'Dates and times', 'start');
        }
    },
    {
        name: 'end-weather-offer',
        async arrange(page) {
            await openJobDetail(page, {hasJustFinished: true});
            await scrollToText(page, 'Job finished', 'center');
        }
    },
    {
        name: 'typed-weather-sheet',
        async arrange(page) {
            await openJobDetail(
                page,
                {hasJustFinished: true},
                {weatherReadings: []}
            );
            await pressButton(page, 'Add end weather');
            await page.getByText('Time of the reading').waitFor();
        }
    },
    {
        name: 'reading-time',
        hasAllVariants: true,
        async arrange(page) {
            await openJobDetail(page);
            await pressControl(page.getByRole('button', {name: /^Start:/}));
            await pressButton(page, 'Time of the reading');
            await pressControl(page.getByRole('radio', {name: 'Another time'}));
            await page.getByText('Minute', {exact: true}).waitFor();
        }
    },
    {
        name: 'remove-reading',
        hasAllVariants: true,
        async arrange(page) {
            await openJobDetail(page);
            await pressControl(page.getByRole('button', {name: /^Start:/}));
            await pressButton(page, 'Remove this reading');
        }
    },
    {
        name: 'end-weather-sheet',
        hasAllVariants: true,
        async arrange(page) {
            await openJobDetail(page, {hasJustFinished: true});
            await pressButton(page, 'Add end weather');
            await pressButton(page, 'Fill weather');
            await page.getByText('MET Norway').waitFor();
        }
    }
];
