import {FOOTER_HEIGHT, MARGIN} from './pdfTheme';

// The baseline's distance below the middle of a line, in font sizes.
const BASELINE_OFFSET = 0.35;
const RULE_THICKNESS = 0.5;

/** Draws one line from `layoutText`, with the top left corner of its box at (x, y). */
export function drawTextLine(page, {text, font, style}, {x, y}) {
    page.drawText(text, {
        x,
        y: y - style.lineHeight / 2 - style.size * BASELINE_OFFSET,
        font,
        size: style.size,
        color: style.color
    });
}

export function drawRule(page, {x, y, width, color}) {
    page.drawLine({
        start: {x, y},
        end: {x: x + width, y},
        thickness: RULE_THICKNESS,
        color
    });
}

/** A cursor, `{page, y}`, that moves down the pages. PDF's y axis points up. */
export function createPageFlow(pdf, {pageSize, layoutText}) {
    const [pageWidth, pageHeight] = pageSize;
    const flow = {
        layoutText,
        width: pageWidth - 2 * MARGIN,
        page: pdf.addPage(pageSize),
        y: pageHeight - MARGIN,

        /** Starts a page unless `height` fits on this one. Returns whether it did. */
        reserveHeight(height) {
            if (flow.y - height >= MARGIN + FOOTER_HEIGHT) {
                return false;
            }
            flow.page = pdf.addPage(pageSize);
            flow.y = pageHeight - MARGIN;
            return true;
        }
    };
    return flow;
}
