import {
    clip,
    closePath,
    endPath,
    fillEvenOdd,
    lineTo,
    moveTo,
    popGraphicsState,
    pushGraphicsState,
    rectangle,
    setFillingColor,
    setLineWidth,
    setStrokingColor,
    stroke
} from '@cantoo/pdf-lib';
import {t} from 'i18next';

import {createProjection} from '../../geometry/projection';
import {simplifyVertices} from '../../geometry/simplify';
import {LAYER_LABELS} from '../../utils/coverageLayers';
import {selectScaleBar} from '../../utils/scaleBar';
import {roundNumber} from '../roundNumber';
import {drawTextLine} from './createPageFlow';
import {COLORS, TEXT_STYLES} from './pdfTheme';

const PADDING = 10;
const KEY_HEIGHT = 16;
const NORTH_ARROW_WIDTH = 10;
const NORTH_ARROW_PATH = 'M5 0L10 15L5 11.5L0 15Z';
const SWATCH_SIZE = 7;
const LEGEND_GAP = 7;
const SCALE_BAR_MAXIMUM_LENGTH = 70;
const SCALE_BAR_HEIGHT = 4;
const BOUNDARY_WIDTH = 0.75;

/** `{name, polygons}`, bottom first. The paint is opaque, so what stays visible of the field is what is left. */
const listLayers = ({covered, overlap, missed, outside, boundary}) =>
    Object.entries({remaining: boundary, outside, covered, overlap, missed})
        .filter(([, polygons]) => polygons)
        .map(([name, polygons]) => ({name, polygons}));

/** Fits `bounds` into `box`, north up, clear of the north arrow and the key. */
function createView({bounds, center}, box) {
    const {projectPosition} = createProjection(center);
    const southwest = projectPosition({lat: bounds.south, lon: bounds.west});
    const northeast = projectPosition({lat: bounds.north, lon: bounds.east});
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
            const {x, y} = projectPosition({lat, lon});
            return {
                x: centerX + x * pointsPerMeter,
                y: centerY + y * pointsPerMeter
            };
        }
    };
}

function* drawPolygon(page, rings, view, paintOperator) {
    for (const ring of rings) {
        simplifyVertices(ring.map(view.toPage)).forEach(({x, y}, index) => {
            const createOperator = index === 0 ? moveTo : lineTo;
            page.pushOperators(createOperator(roundNumber(x), roundNumber(y)));
        });
        page.pushOperators(closePath());
        yield;
    }
    page.pushOperators(paintOperator);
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

function drawLegend({page, layoutText}, box, layers) {
    let x = box.x + PADDING;
    for (const [layer, label] of Object.entries(LAYER_LABELS).filter(([name]) =>
        layers.some(other => other.name === name)
    )) {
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
        x += line.width + LEGEND_GAP;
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
    const layers = listLayers(outline);
    // The ground outside the field can reach beyond the map.
    page.pushOperators(
        pushGraphicsState(),
        rectangle(
            box.x,
            box.y + KEY_HEIGHT,
            box.width,
            box.height - KEY_HEIGHT
        ),
        clip(),
        endPath()
    );
    for (const {name, polygons} of layers) {
        page.pushOperators(setFillingColor(COLORS[name]));
        for (const rings of polygons) {
            yield* drawPolygon(page, rings, view, fillEvenOdd());
        }
    }
    page.pushOperators(
        setStrokingColor(COLORS.text),
        setLineWidth(BOUNDARY_WIDTH)
    );
    for (const rings of outline.boundary ?? []) {
        yield* drawPolygon(page, rings, view, stroke());
    }
    page.pushOperators(popGraphicsState());
    drawNorthArrow(flow, box);
    drawLegend(flow, box, layers);
    drawScaleBar(flow, box, {pointsPerMeter: view.pointsPerMeter, units});
}
