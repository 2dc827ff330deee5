import {PageSizes, rgb} from '@cantoo/pdf-lib';

const fromBytes = (red, green, blue) => rgb(red / 255, green / 255, blue / 255);

// Opaque colors that stay distinct on a monochrome printer.
export const COLORS = {
    primary: fromBytes(27, 122, 67),
    text: fromBytes(5, 9, 22),
    secondaryText: fromBytes(86, 97, 128),
    hairline: fromBytes(213, 217, 226),
    mapGround: fromBytes(245, 247, 250),
    covered: fromBytes(134, 218, 255),
    overlap: fromBytes(10, 63, 181),
    missed: fromBytes(255, 90, 54),
    remaining: fromBytes(255, 233, 184),
    outside: fromBytes(205, 213, 226)
};

const createStyle = (size, lineHeight, color, weight = 'regular') => ({
    size,
    lineHeight,
    color,
    weight
});

/** Sizes are in PDF points. */
export const TEXT_STYLES = {
    title: createStyle(18, 24, COLORS.text, 'semiBold'),
    heading: createStyle(9.5, 14, COLORS.primary, 'semiBold'),
    figure: createStyle(13, 18, COLORS.text, 'semiBold'),
    value: createStyle(9, 13, COLORS.text),
    total: createStyle(9, 13, COLORS.text, 'semiBold'),
    label: createStyle(7.5, 11, COLORS.secondaryText)
};

export const PAGE_SIZES = {acres: PageSizes.Letter, hectares: PageSizes.A4};
export const MARGIN = 36;
export const FOOTER_HEIGHT = 20;
export const COLUMN_GAP = 10;
