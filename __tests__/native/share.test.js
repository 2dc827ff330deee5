import Share from 'react-native-share';
import {share} from '../../native/share';

jest.mock('react-native-share', () => ({open: jest.fn()}));

test('shares a file by an encoded file URL, and tolerates a cancel', async () => {
    await share.shareFile({
        path: '/caches/exports/Peña #2.csv',
        mimeType: 'text/csv',
        title: 'Peña #2'
    });

    expect(Share.open).toHaveBeenLastCalledWith({
        url: 'file:///caches/exports/Pe%C3%B1a%20%232.csv',
        type: 'text/csv',
        title: 'Peña #2',
        subject: 'Peña #2',
        failOnCancel: false
    });
});

test('shares a link unchanged', async () => {
    const url = 'https://backup.example.com/s/abc';

    await share.shareUrl({url, title: 'Home 80'});

    expect(Share.open).toHaveBeenLastCalledWith(
        expect.objectContaining({url, failOnCancel: false})
    );
});
