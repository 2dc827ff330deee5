import Share from 'react-native-share';

const toFileUrl = path =>
    `file://${path.split('/').map(encodeURIComponent).join('/')}`;

async function openShareSheet({title, ...content}) {
    await Share.open({...content, title, subject: title, failOnCancel: false});
}

export const share = {
    shareFile: ({path, mimeType, title}) =>
        openShareSheet({url: toFileUrl(path), type: mimeType, title}),
    shareUrl: ({url, title}) => openShareSheet({url, title})
};
