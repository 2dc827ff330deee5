import {screen} from '@testing-library/react-native';

import {getAreaQuantity} from '../../utils/format';
import {RELEASES} from '../support/releases';
import {renderApp} from '../support/renderApp';

// Their areas differ, so that no job's text is taken for the next one's.
const JOB_NAMES = ['Trimmed', 'Excluded', 'Shared', 'Sprayer', 'Entered'];

test.each(RELEASES)(
    'Job Detail shows the stored areas of release %s',
    async (_, release) => {
        const app = await renderApp({adapters: await release.createAdapters()});
        const jobs = release.jobs
            .map(({job}) => job)
            .filter(job => JOB_NAMES.includes(job.name));

        for (const job of jobs) {
            await app.navigate('JobDetail', {jobId: job.id});

            const {value} = getAreaQuantity(job.areaM2, 'acres');
            expect(await screen.findByText(`${value} acres`)).toBeOnTheScreen();
        }
    }
);
