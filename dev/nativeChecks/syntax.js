import assert from 'node:assert/strict';
import {XMLValidator} from 'fast-xml-parser';
import {listSourceFiles, PLATFORMS, readJson, readText} from './project';

const XML_FILE = /\.(xml|plist|storyboard|xcprivacy|xcscheme)$/;
const BINARY_FILE = /\.(png|jar|keystore)$/;
const TEMPLATE_NAME = /hello ?world|hello app|powered by react native/i;

export function checkProjectSyntax() {
    for (const filePath of listSourceFiles(...PLATFORMS)) {
        if (XML_FILE.test(filePath)) {
            const {err: error} = XMLValidator.validate(readText(filePath));
            assert(!error, `${filePath}:${error?.line}: ${error?.msg}`);
        } else if (filePath.endsWith('.json')) {
            readJson(filePath);
        }
    }
}

export function checkTemplateNames() {
    assert.deepEqual(
        listSourceFiles(...PLATFORMS).filter(
            filePath =>
                !BINARY_FILE.test(filePath) &&
                TEMPLATE_NAME.test(filePath + readText(filePath))
        ),
        []
    );
}
