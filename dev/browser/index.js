export * from './actions';
export {launchBrowser} from './launchBrowser';
export {
    assertNoPageError,
    loadPreview,
    openPage,
    openPreview,
    waitForLaunch
} from './openPreview';
export {startPreviewServer} from './startPreviewServer';
