import {
    closePath,
    fillEvenOdd,
    lineTo,
    moveTo,
    setFillingColor
} from '@cantoo/pdf-lib';
import {t} from 'i18next';

import {getBounds} from '../../geometry/measure';
import {createProjection} from '../../geometry/projection';
import {simplifyVertices} from '../../geometry/simplify';
import {selectScaleBar} from '../../utils/scaleBar';
import {roundNumber} from '../roundNumber';
import {drawTextLine} from './createPageFlow';
import {COLORS, TEXT_STYLES} from './pdfTheme';

const PADDING = 10;
const KEY_HEIGHT = 16;
const NORTH_ARROW_WIDTH = 10;
const NORTH_ARROW_PATH = 'M5 0L10 15L5 11.5L0 15Z';
const SWATCH_SIZE = 7;
const SCALE_BAR_MAXIMUM_LENGTH = 80;
const SCALE_BAR_HEIGHT = 4;
// Bottom first; the labels are translation keys.
const LAYER_LABELS = {covered: 'Covered', overlap: 'Overlap', missed: 'Missed'};

/** Fits `bounds` into `box`, north up, clear of the north arrow and the key. */
function createView({bounds, center}, box) {
    const {project} = createProjection(center);
    const southwest = project({lat: bounds.south, lon: bounds.west});
    const northeast = project({lat: bounds.north, lon: bounds.east});
    const pointsPerMeter = Math.min(
        (box.width - 2 * (2 * PADDING + NORTH_ARROW_WIDTH)) /
            (northeast.x - southwest.x),
        (box.height - 2 * PADDING - KEY_HEIGHT) / (northeast.y - southwest.y)
    );
    const centerX = box.x + box.width / 2;
    const centerY = box.y + (box.height + KEY_HEIGHT) / 2;

    return {
        pointsPerMeter,
        toPage([lon, lat]) {
            const {x, y} = project({lat, lon});
            return {
                x: centerX + x * pointsPerMeter,
                y: centerY + y * pointsPerMeter
            };
        }
    };
}

function* drawPolygon(page, rings, view) {
    for (const ring of rings) {
        simplifyVertices(ring.map(view.toPage)).forEach(({x, y}, index) => {
            const createOperator = index === 0 ? moveTo : lineTo;
            page.pushOperators(createOperator(roundNumber(x), roundNumber(y)));
        });
        page.pushOperators(closePath());
        yield;
    }
    page.pushOperators(fillEvenOdd());
}

function drawNorthArrow({page, layoutText}, box) {
    const x = box.x + box.width - PADDING - NORTH_ARROW_WIDTH;
    const y = box.y + box.height - PADDING / 2;
    const [letter] = layoutText(t('N'), TEXT_STYLES.value);
    drawTextLine(page, letter, {
        x: x + (NORTH_ARROW_WIDTH - letter.width) / 2,
        y
    });
    page.drawSvgPath(NORTH_ARROW_PATH, {
        x,
        y: y - letter.style.lineHeight,
        color: COLORS.text
    });
}

function drawLegend({page, layoutText}, box) {
    let x = box.x + PADDING;
    for (const [layer, label] of Object.entries(LAYER_LABELS)) {
        const [line] = layoutText(t(label), TEXT_STYLES.label);
        page.drawRectangle({
            x,
            y: box.y + KEY_HEIGHT - (line.style.lineHeight + SWATCH_SIZE) / 2,
            width: SWATCH_SIZE,
            height: SWATCH_SIZE,
            color: COLORS[layer]
        });
        x += SWATCH_SIZE + PADDING / 3;
        drawTextLine(page, line, {x, y: box.y + KEY_HEIGHT});
        x += line.width + PADDING;
    }
}

function drawScaleBar({page, layoutText}, box, {pointsPerMeter, units}) {
    const {lengthM, label} = selectScaleBar(
        SCALE_BAR_MAXIMUM_LENGTH / pointsPerMeter,
        units
    );
    const length = lengthM * pointsPerMeter;
    const x = box.x + box.width - PADDING - length;
    const [line] = layoutText(label, TEXT_STYLES.label);
    drawTextLine(page, line, {
        x: x - line.width - PADDING / 2,
        y: box.y + KEY_HEIGHT
    });
    page.drawSvgPath(`M0 0V${SCALE_BAR_HEIGHT}H${length}V0`, {
        x,
        y: box.y + KEY_HEIGHT - SCALE_BAR_HEIGHT,
        borderColor: COLORS.text
    });
}

/** The coverage's `{bounds, center}`, or null when nothing is covered. */
export function locateCoverage(outline) {
    const bounds = getBounds(outline.covered);
    return (
        bounds && {
            bounds,
            center: {
                lat: (bounds.south + bounds.north) / 2,
                lon: (bounds.west + bounds.east) / 2
            }
        }
    );
}

/** Draws the map into `box` (`{x, y, width, height}`, from its bottom left corner). */
export function* drawCoverageMap(flow, box, {outline, location, units}) {
    const {page} = flow;
    page.drawRectangle({
        ...box,
        color: COLORS.mapGround,
        borderColor: COLORS.hairline,
        borderWidth: 0.5
    });
    if (location === null) {
        return;
    }
    const view = createView(location, box);
    for (const layer of Object.keys(LAYER_LABELS)) {
        page.pushOperators(setFillingColor(COLORS[layer]));
        for (const rings of outline[layer]) {
            yield* drawPolygon(page, rings, view);
        }
    }
    drawNorthArrow(flow, box);
    drawLegend(flow, box);
    drawScaleBar(flow, box, {pointsPerMeter: view.pointsPerMeter, units});
}
