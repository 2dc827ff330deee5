/** Picks `file` and resolves to its ImportItems. */
export async function previewFile({adapters, services}, file, options) {
    adapters.filePicker.setNextFile(file);
    return services.fieldImport.previewFile(
        await services.fieldImport.pickFile(),
        options
    );
}

export const listNames = async ({services}) =>
    (await services.fields.listFields()).map(field => field.name).sort();
