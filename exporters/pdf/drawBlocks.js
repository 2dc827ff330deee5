// Text blocks. A value of null is drawn as a blank to fill in by hand.
import {sumNumbers} from '../../utils/sumNumbers';
import {drawRule, drawTextLine} from './createPageFlow';
import {COLORS, COLUMN_GAP, MARGIN, TEXT_STYLES} from './pdfTheme';

const SECTION_GAP = 8;
const ROW_PADDING = 2;
const BLANK_HEIGHT = 17;
// A heading stays on the page of the first rows below it.
const HEADING_KEEP_HEIGHT = 64;

/** Divides the page's width into `{x, width}` columns, in the ratio of `weights`. */
function divideColumns(flow, weights) {
    const weightSum = sumNumbers(weights);
    const availableWidth = flow.width - COLUMN_GAP * (weights.length - 1);
    let nextX = MARGIN;
    return weights.map(weight => {
        const column = {x: nextX, width: (availableWidth * weight) / weightSum};
        nextX += column.width + COLUMN_GAP;
        return column;
    });
}

function layoutRow(flow, {columns, texts, style, blankHeight = BLANK_HEIGHT}) {
    const cells = texts.map((text, index) => ({
        ...columns[index],
        lines:
            text === null
                ? null
                : flow.layoutText(text, style, columns[index].width)
    }));
    const heights = cells.map(({lines}) =>
        lines ? lines.length * style.lineHeight : blankHeight
    );
    return {cells, height: Math.max(...heights)};
}

function drawRow(flow, {cells, height}) {
    for (const {x, width, lines, isNumeric} of cells) {
        if (lines) {
            lines.forEach((line, index) =>
                drawTextLine(flow.page, line, {
                    x: isNumeric ? x + width - line.width : x,
                    y: flow.y - index * line.style.lineHeight
                })
            );
        } else {
            drawRule(flow.page, {
                x,
                width,
                y: flow.y - height + 1,
                color: COLORS.secondaryText
            });
        }
    }
    flow.y -= height;
}

function drawSeparator(flow) {
    drawRule(flow.page, {
        x: MARGIN,
        y: flow.y,
        width: flow.width,
        color: COLORS.hairline
    });
}

/** Text at full width, which continues on further pages. */
export function* drawParagraph(flow, text, style) {
    for (const line of flow.layoutText(text, style, flow.width)) {
        flow.reserveHeight(style.lineHeight);
        drawTextLine(flow.page, line, {x: MARGIN, y: flow.y});
        flow.y -= style.lineHeight;
        yield;
    }
}

export function drawBlankLine(flow) {
    drawRow(flow, {
        cells: [{x: MARGIN, width: flow.width, lines: null}],
        height: BLANK_HEIGHT
    });
}

export function* drawHeading(flow, text) {
    flow.y -= SECTION_GAP;
    flow.reserveHeight(HEADING_KEEP_HEIGHT);
    yield* drawParagraph(flow, text, TEXT_STYLES.heading);
}

/** One row of `{label, value, weight}`, each label over its value. */
export function drawFields(
    flow,
    fields,
    {blankHeight, valueStyle = TEXT_STYLES.value} = {}
) {
    const columns = divideColumns(
        flow,
        fields.map(field => field.weight)
    );
    const labelRow = layoutRow(flow, {
        columns,
        texts: fields.map(field => field.label),
        style: TEXT_STYLES.label
    });
    const valueRow = layoutRow(flow, {
        columns,
        texts: fields.map(field => field.value),
        style: valueStyle,
        blankHeight
    });
    flow.y -= 2 * ROW_PADDING;
    flow.reserveHeight(labelRow.height + valueRow.height);
    drawRow(flow, labelRow);
    drawRow(flow, valueRow);
}

/**
 * `columns` are `{label, weight, isNumeric?}`; `rows` and the optional `totalRow`
 * are arrays of values. Each page repeats the labels.
 */
export function* drawTable(
    flow,
    {title, columns: definitions, rows, totalRow}
) {
    const columns = divideColumns(
        flow,
        definitions.map(column => column.weight)
    ).map((column, index) => ({...definitions[index], ...column}));
    const labelRow = layoutRow(flow, {
        columns,
        texts: definitions.map(column => column.label),
        style: TEXT_STYLES.label
    });
    yield* drawHeading(flow, title);
    for (const [index, texts] of (totalRow
        ? [...rows, totalRow]
        : rows
    ).entries()) {
        const style =
            texts === totalRow ? TEXT_STYLES.total : TEXT_STYLES.value;
        const row = layoutRow(flow, {columns, texts, style});
        const labelHeight = index === 0 ? labelRow.height : 0;
        const isNewPage = flow.reserveHeight(
            labelHeight + row.height + 2 * ROW_PADDING
        );
        if (index === 0 || isNewPage) {
            drawRow(flow, labelRow);
            drawSeparator(flow);
        }
        flow.y -= ROW_PADDING;
        drawRow(flow, row);
        flow.y -= ROW_PADDING;
        if (!texts.includes(null)) {
            drawSeparator(flow);
        }
        yield;
    }
}
