function wrapParagraph(paragraph, maximumWidth, getCharacterWidth) {
    const measureText = text =>
        [...text].reduce(
            (sum, character) => sum + getCharacterWidth(character),
            0
        );
    const lines = [{text: '', width: 0}];

    function appendText(text, separator) {
        const line = lines.at(-1);
        const addition = line.text === '' ? text : separator + text;
        const width = line.width + measureText(addition);
        if (width <= maximumWidth || line.text === '') {
            lines[lines.length - 1] = {text: line.text + addition, width};
        } else {
            lines.push({text, width: measureText(text)});
        }
    }

    for (const word of paragraph.split(' ').filter(Boolean)) {
        const parts = measureText(word) > maximumWidth ? [...word] : [word];
        parts.forEach((part, index) =>
            appendText(part, index === 0 ? ' ' : '')
        );
    }
    return lines;
}

/**
 * Lines of `{text, width}` no wider than `maximumWidth`. A word that is wider
 * is broken between characters, which the PDF library's own wrapping does not do.
 */
export const wrapText = (text, maximumWidth, getCharacterWidth) =>
    text
        .replace(/\n{3,}/g, '\n\n')
        .split('\n')
        .flatMap(paragraph =>
            wrapParagraph(paragraph, maximumWidth, getCharacterWidth)
        );
