import {driveFixes, pressButton, setOnline} from '../../browser';
import {generateStraightDrive} from '../../drives';
import {
    LAST_FIX,
    openGuidedJob,
    openRecordedJob,
    setPointA
} from '../recordingSteps';

export default [
    {
        name: 'lightbar',
        hasAllVariants: true,
        arrange: page => openGuidedJob(page, 'recording')
    },
    {
        name: 'point-a',
        async arrange(page) {
            await openRecordedJob(page);
            await setPointA(page, 'New A-B line');
            await driveFixes(
                page,
                generateStraightDrive({
                    lengthM: 60,
                    origin: LAST_FIX,
                    headingDeg: LAST_FIX.headingDeg
                })
            );
        }
    },
    {
        name: 'everything-active',
        hasAllVariants: true,
        async arrange(page) {
            const origin = await openGuidedJob(page, 'paused');
            await driveFixes(
                page,
                generateStraightDrive({
                    lengthM: 60,
                    origin,
                    headingDeg: 40,
                    accuracyM: 14
                })
            );
            await setOnline(page, false);
            await page.getByText('Weak GPS').waitFor();
        }
    },
    {
        name: 'tools',
        hasAllVariants: true,
        async arrange(page) {
            await openGuidedJob(page, 'recording');
            await pressButton(page, 'Tools');
        }
    },
    {
        name: 'crossing',
        async arrange(page) {
            const origin = await openGuidedJob(page, 'recording');
            await driveFixes(
                page,
                generateStraightDrive({lengthM: 20, origin, headingDeg: 70})
            );
            await page.getByText('Crossing the lines').waitFor();
        }
    },
    {
        name: 'b-too-close',
        hasAllVariants: true,
        async arrange(page) {
            await openRecordedJob(page);
            await setPointA(page, 'New A-B line');
            await pressButton(page, 'Set B');
        }
    },
    {
        name: 'dimmed',
        async arrange(page) {
            const origin = await openGuidedJob(page, 'recording');
            await driveFixes(
                page,
                generateStraightDrive({lengthM: 8, origin, accuracyM: 8})
            );
            await page.getByText('GPS too weak to steer by').waitFor();
        }
    }
];
