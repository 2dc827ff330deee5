// Each weight is a family of its own, which is how Android finds bundled fonts.
export const fontFamilies = {
    regular: 'Poppins-Regular',
    medium: 'Poppins-Medium',
    semiBold: 'Poppins-SemiBold'
};

const createStyle = (fontSize, lineHeight, weight) => ({
    fontSize,
    lineHeight,
    fontFamily: fontFamilies[weight]
});

export const typography = {
    small: createStyle(13, 19, 'regular'),
    smallStrong: createStyle(13, 19, 'medium'),
    regular: createStyle(16, 24, 'regular'),
    medium: createStyle(16, 24, 'medium'),
    strong: createStyle(16, 24, 'semiBold'),
    heading: createStyle(20, 28, 'semiBold'),
    largeHeading: createStyle(24, 34, 'semiBold'),
    figure: createStyle(26, 34, 'semiBold'),
    largeFigure: createStyle(46, 56, 'semiBold')
};

/** The system's text size applies up to this factor. */
export const MAXIMUM_FONT_SCALE = 1.6;
