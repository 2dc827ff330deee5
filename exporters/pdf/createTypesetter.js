import * as fontkit from '@cantoo/fontkit';

import {cleanText} from '../../utils/cleanText';
import {yieldToEventLoop} from '../../utils/runSteps';
import {wrapText} from './wrapText';

const FONT_NAMES = {
    regular: 'Poppins-Regular',
    semiBold: 'Poppins-SemiBold',
    // For the Vietnamese, Greek and Cyrillic letters that Poppins lacks.
    fallback: 'NotoSans-Regular'
};
// One glyph a character, so that a line's width is the sum of its characters' widths.
const FONT_FEATURES = {liga: false, ccmp: false};
const REPLACEMENT_CHARACTER = '?';
const INVISIBLE_CHARACTERS = /[\p{Cf}\p{Variation_Selector}]/gu;

const normalizeText = text =>
    cleanText(text)
        .normalize('NFC')
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(/\r\n?/g, '\n')
        .replace(/[^\S\n]/g, ' ');

async function embedFace(pdf, bytes) {
    const font = await pdf.embedFont(bytes, {
        subset: true,
        features: FONT_FEATURES
    });
    await yieldToEventLoop();
    const codePoints = new Set(font.getCharacterSet());
    const widthByCharacter = new Map();

    const hasGlyph = character =>
        character === '\n' || codePoints.has(character.codePointAt(0));

    return {
        font,
        canPrint: text => [...text].every(hasGlyph),
        replaceMissingGlyphs: text =>
            [...text]
                .map(character =>
                    hasGlyph(character) ? character : REPLACEMENT_CHARACTER
                )
                .join(''),
        /** At font size 1. */
        getCharacterWidth(character) {
            if (!widthByCharacter.has(character)) {
                widthByCharacter.set(
                    character,
                    font.widthOfTextAtSize(character, 1)
                );
            }
            return widthByCharacter.get(character);
        }
    };
}

/**
 * Embeds the fonts that `userText` needs and returns `layoutText(text, style,
 * maximumWidth)`, which gives lines of `{text, width, font, style}`.
 */
export async function createTypesetter(pdf, {readFontFile, userText}) {
    pdf.registerFontkit(fontkit);
    const loadFace = async name => embedFace(pdf, await readFontFile(name));
    const faces = {
        regular: await loadFace(FONT_NAMES.regular),
        semiBold: await loadFace(FONT_NAMES.semiBold)
    };
    const fallbackFace = faces.regular.canPrint(normalizeText(userText))
        ? null
        : await loadFace(FONT_NAMES.fallback);

    function selectFace(text, weight) {
        const face = faces[weight];
        const requiresFallback = character =>
            !face.canPrint(character) && fallbackFace.canPrint(character);
        return fallbackFace && [...text].some(requiresFallback)
            ? fallbackFace
            : face;
    }

    return function layoutText(text, style, maximumWidth = Infinity) {
        const normalizedText = normalizeText(text);
        const face = selectFace(normalizedText, style.weight);
        return wrapText(
            face.replaceMissingGlyphs(normalizedText),
            maximumWidth,
            character => face.getCharacterWidth(character) * style.size
        ).map(line => ({...line, font: face.font, style}));
    };
}
