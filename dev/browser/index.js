export * from './actions';
export {chooseFile, createFieldsFile} from './importFile';
export {launchBrowser} from './launchBrowser';
export {
    assertNoPageError,
    loadPanel,
    loadPreview,
    openPage,
    openPreview,
    waitForLaunch
} from './openPreview';
export {startPreviewServer} from './startPreviewServer';
