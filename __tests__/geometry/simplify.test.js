import {simplifyVertices} from '../../geometry/simplify';

const toVertices = pairs => pairs.map(([x, y]) => ({x, y}));

test('a closed ring keeps every corner', () => {
    const ring = toVertices([
        [0, 0],
        [10, 0],
        [10, 10],
        [0, 10],
        [0, 0]
    ]);

    expect(simplifyVertices(ring)).toEqual(ring);
});

test('a strip thinner than the tolerance keeps its length', () => {
    const ring = toVertices([
        [50, 0],
        [100, 0],
        [100, 0.1],
        [0, 0.1],
        [0, 0],
        [49, 0],
        [50, 0]
    ]);

    const xs = simplifyVertices(ring).map(({x}) => x);

    expect(xs).toEqual(expect.arrayContaining([0, 100]));
});

test('a long straight line keeps few vertices, and both ends', () => {
    const line = Array.from({length: 2000}, (_, x) => ({x, y: 0.05 * (x % 2)}));

    const simplified = simplifyVertices(line);

    expect(simplified.length).toBeLessThan(12);
    expect([simplified[0], simplified.at(-1)]).toEqual([line[0], line.at(-1)]);
});
