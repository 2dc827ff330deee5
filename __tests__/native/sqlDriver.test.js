import {open} from '@op-engineering/op-sqlite';
import {createSqlDriver} from '../../native/sqlDriver';

jest.mock('@op-engineering/op-sqlite', () => ({open: jest.fn()}));

const execute = jest.fn();

beforeEach(() => {
    jest.resetAllMocks();
    open.mockReturnValue({execute});
    execute.mockResolvedValue({rows: [{id: 1}], rowsAffected: 0});
});

test('passes the statement and returns its result', async () => {
    const result = await createSqlDriver().execute('SELECT ? AS id', [1]);

    expect(execute).toHaveBeenCalledWith('SELECT ? AS id', [1]);
    expect(result).toEqual({rows: [{id: 1}], insertId: null, rowsAffected: 0});
});

test('uses one connection for all statements', async () => {
    const driver = createSqlDriver();

    await driver.execute('BEGIN');
    await driver.execute('COMMIT');

    expect(open.mock.calls).toEqual([[{name: 'swathline.sqlite'}]]);
});

test('a database that cannot be opened rejects the statement', async () => {
    open.mockImplementation(() => {
        throw new Error('unable to open database file');
    });

    await expect(createSqlDriver().execute('SELECT 1')).rejects.toThrow(
        'unable to open'
    );
});
