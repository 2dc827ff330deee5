import {sumProductAmounts} from '../../utils/record/productTotals';
import VECTORS from '../fixtures/productTotals.json';

test.each(VECTORS)('$title', ({amounts, units, expected}) => {
    expect(sumProductAmounts(amounts, units)).toMatchObject(
        expected.map(total => ({
            ...total,
            amount: expect.closeTo(total.amount, 6)
        }))
    );
});
