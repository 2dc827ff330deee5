import {PDFDocument} from '@cantoo/pdf-lib';
import {t} from 'i18next';

import {locateCoverage} from '../../geometry/outlineBounds';
import {cleanText} from '../../utils/cleanText';
import {runSteps} from '../../utils/runSteps';
import {getJobUnits} from '../../utils/units';
import {createPageFlow, drawTextLine} from './createPageFlow';
import {createTypesetter} from './createTypesetter';
import {describeRecord} from './describeRecord';
import {
    drawBlankLine,
    drawFields,
    drawHeading,
    drawParagraph,
    drawTable
} from './drawBlocks';
import {drawCoverageMap} from './drawCoverageMap';
import {FOOTER_HEIGHT, MARGIN, PAGE_SIZES, TEXT_STYLES} from './pdfTheme';

const MAP_HEIGHT = 205;
const MAP_GAP = 6;
const FIGURE_COLUMN_WIDTH = 180;
const FIGURE_COLUMN_GAP = 16;
const SIGNATURE_HEIGHT = 22;

function drawFigures({page, layoutText}, figures, {x, y}) {
    const rowHeight = MAP_HEIGHT / figures.length;
    figures.forEach(({label, value}, index) => {
        const rowY = y - index * rowHeight - MAP_GAP / 2;
        const [labelLine] = layoutText(label, TEXT_STYLES.label);
        const [valueLine] = layoutText(value, TEXT_STYLES.figure);
        drawTextLine(page, labelLine, {x, y: rowY});
        drawTextLine(page, valueLine, {
            x,
            y: rowY - TEXT_STYLES.label.lineHeight
        });
    });
}

function* drawOverview(flow, figures, map) {
    flow.y -= MAP_GAP;
    const figureX = MARGIN + flow.width - FIGURE_COLUMN_WIDTH;
    drawFigures(flow, figures, {x: figureX, y: flow.y});
    flow.y -= MAP_HEIGHT;
    const box = {
        x: MARGIN,
        y: flow.y,
        width: figureX - FIGURE_COLUMN_GAP - MARGIN,
        height: MAP_HEIGHT
    };
    yield* drawCoverageMap(flow, box, map);
    flow.y -= MAP_GAP;
}

function* drawNotes(flow, notes) {
    yield* drawHeading(flow, t('Notes'));
    if (notes) {
        yield* drawParagraph(flow, notes, TEXT_STYLES.value);
    } else {
        drawBlankLine(flow);
    }
}

function* drawContent(flow, content, map) {
    yield* drawParagraph(flow, content.heading, TEXT_STYLES.heading);
    yield* drawParagraph(flow, content.title, TEXT_STYLES.title);
    if (content.hasMap) {
        yield* drawOverview(flow, content.figures, map);
    } else {
        drawFields(flow, content.figures, {valueStyle: TEXT_STYLES.figure});
    }
    if (content.farmField) {
        drawFields(flow, content.farmField);
    }
    drawFields(flow, content.siteFields);
    yield* drawTable(flow, content.days);
    yield* drawTable(flow, content.products);
    drawFields(flow, content.applicationFields);
    if (content.shutoffFields) {
        drawFields(flow, content.shutoffFields);
    }
    if (content.reentryNote) {
        yield* drawParagraph(flow, content.reentryNote, TEXT_STYLES.value);
    }
    for (const table of content.loadTables) {
        yield* drawTable(flow, table);
    }
    yield* drawTable(flow, content.weather);
    yield* drawNotes(flow, content.notes);
    flow.y -= MAP_GAP;
    drawFields(flow, content.signatureFields, {blankHeight: SIGNATURE_HEIGHT});
}

function drawFooters(pages, {layoutText, width}, {id: jobId, enteredWork}) {
    const style = TEXT_STYLES.label;
    const y = MARGIN + FOOTER_HEIGHT - style.lineHeight;
    const [disclaimer] = layoutText(
        enteredWork
            ? t(
                  'No drive was recorded: the date, times and area were entered by hand. Calculated totals are rate times that area.'
              )
            : t(
                  'Areas come from GPS, which can be off by several meters; this is not a survey. Calculated totals are rate times applied area, not measured.'
              ),
        style
    );
    const [source] = layoutText(t('Swathline job {{jobId}}', {jobId}), style);
    pages.forEach((page, index) => {
        const [pageNumber] = layoutText(
            t('Page {{number}} of {{total}}', {
                number: index + 1,
                total: pages.length
            }),
            style
        );
        drawTextLine(page, disclaimer, {x: MARGIN, y});
        drawTextLine(page, source, {x: MARGIN, y: y - style.lineHeight});
        drawTextLine(page, pageNumber, {
            x: MARGIN + width - pageNumber.width,
            y: y - style.lineHeight
        });
    });
}

/**
 * The application record as PDF bytes. They depend on `record` alone, except that
 * `clock` gives a daylight-saving change before re-entry. Passes need no points.
 */
export async function buildRecordPdf(
    record,
    {clock, readFontFile, onProgress, units = getJobUnits(record.job)}
) {
    const {job, outline} = record;
    const location = locateCoverage(outline);
    const content = describeRecord(record, {
        center: location?.center,
        clock,
        units
    });

    const pdf = await PDFDocument.create({updateMetadata: false});
    pdf.setTitle(cleanText(job.name));
    pdf.setCreator('Swathline');
    const layoutText = await createTypesetter(pdf, {
        readFontFile,
        userText: JSON.stringify(content)
    });
    onProgress?.(1 / 3);

    const flow = createPageFlow(pdf, {pageSize: PAGE_SIZES[units], layoutText});
    await runSteps(drawContent(flow, content, {outline, location, units}));
    drawFooters(pdf.getPages(), flow, job);
    onProgress?.(2 / 3);
    return pdf.save();
}
