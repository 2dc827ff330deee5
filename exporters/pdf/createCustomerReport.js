import {PDFDocument} from '@cantoo/pdf-lib';
import {t} from 'i18next';

import {cleanText} from '../../utils/cleanText';
import {runSteps, yieldToEventLoop} from '../../utils/runSteps';
import {buildRecordPdf} from './buildRecordPdf';
import {createPageFlow, drawTextLine} from './createPageFlow';
import {createTypesetter} from './createTypesetter';
import {describeCustomerReport} from './describeCustomerReport';
import {drawFields, drawParagraph, drawTable} from './drawBlocks';
import {MARGIN, PAGE_SIZES, TEXT_STYLES} from './pdfTheme';

const BLOCK_GAP = 6;
const HEADER_TOP = 18;

function* drawSummary(flow, content) {
    yield* drawParagraph(flow, content.heading, TEXT_STYLES.heading);
    yield* drawParagraph(flow, content.title, TEXT_STYLES.title);
    yield* drawParagraph(flow, content.subtitle, TEXT_STYLES.value);
    flow.y -= BLOCK_GAP;
    drawFields(flow, content.figures, {valueStyle: TEXT_STYLES.figure});
    flow.y -= BLOCK_GAP;
    yield* drawParagraph(flow, content.notes, TEXT_STYLES.label);
    for (const table of content.tables) {
        flow.y -= BLOCK_GAP;
        yield* drawTable(flow, table);
    }
}

/** `labels` has one text for each page. */
function* drawHeaders(pages, labels, layoutText) {
    for (const [index, page] of pages.entries()) {
        const [line] = layoutText(labels[index], TEXT_STYLES.label);
        drawTextLine(page, line, {
            x: page.getWidth() - MARGIN - line.width,
            y: page.getHeight() - HEADER_TOP
        });
        yield;
    }
}

/**
 * Collects a customer report: a summary, followed by each job's record. A record is built as
 * its own PDF and copied, so that its map is compressed before the next one is drawn.
 *
 * @param request `{title, from, to, units, fieldId}`
 */
export async function createCustomerReport(request, {clock, readFontFile}) {
    const {title, units} = request;
    const pdf = await PDFDocument.create({updateMetadata: false});
    const seasonJobs = [];
    const recordPages = [];
    let recordCount = 0;

    const fontByName = new Map();
    function readCachedFont(name) {
        if (!fontByName.has(name)) {
            fontByName.set(name, readFontFile(name));
        }
        return fontByName.get(name);
    }

    /** `record` is as for `buildRecordPdf`, or null when the job has none. */
    async function addJob(seasonJob, record) {
        const recordNumber = record && ++recordCount;
        seasonJobs.push({...seasonJob, recordNumber});
        if (record) {
            const bytes = await buildRecordPdf(record, {
                clock,
                units,
                readFontFile: readCachedFont
            });
            await yieldToEventLoop();
            const source = await PDFDocument.load(bytes, {
                updateMetadata: false
            });
            const pages = await pdf.copyPages(source, source.getPageIndices());
            recordPages.push(...pages.map(page => ({page, recordNumber})));
        }
    }

    async function buildBytes() {
        const content = describeCustomerReport(seasonJobs, request);
        pdf.setTitle(cleanText(title));
        pdf.setCreator('Swathline');
        const layoutText = await createTypesetter(pdf, {
            readFontFile: readCachedFont,
            userText: JSON.stringify(content)
        });
        const flow = createPageFlow(pdf, {
            pageSize: PAGE_SIZES[units],
            layoutText
        });
        await runSteps(drawSummary(flow, content));

        const summaryPages = [...pdf.getPages()];
        const labels = [
            ...summaryPages.map((_, index) =>
                t('Summary, page {{number}} of {{total}}', {
                    number: index + 1,
                    total: summaryPages.length
                })
            ),
            ...recordPages.map(({recordNumber}) =>
                t('Record {{number}} of {{total}}', {
                    number: recordNumber,
                    total: recordCount
                })
            )
        ];
        const pages = [
            ...summaryPages,
            ...recordPages.map(({page}) => pdf.addPage(page))
        ];
        await runSteps(drawHeaders(pages, labels, layoutText));
        return pdf.save();
    }

    return {addJob, buildBytes};
}
