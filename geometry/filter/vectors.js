export const ZERO = {x: 0, y: 0};

/** `a + factor * b` */
export const addScaled = (a, b, factor = 1) => ({
    x: a.x + factor * b.x,
    y: a.y + factor * b.y
});

export const subtract = (a, b) => addScaled(a, b, -1);

export const scale = (vector, factor) => addScaled(ZERO, vector, factor);

export const getLength = ({x, y}) => Math.sqrt(x * x + y * y);
