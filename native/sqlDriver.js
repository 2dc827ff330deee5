import {open} from '@op-engineering/op-sqlite';

const DATABASE_NAME = 'swathline.sqlite';

export function createSqlDriver() {
    let connection = null;

    return {
        async execute(sql, parameters) {
            // Opened on first use, so that a failure rejects the launch and
            // reaches a screen instead of throwing while the bundle loads.
            connection ??= open({name: DATABASE_NAME});
            const result = await connection.execute(sql, parameters);

            return {
                rows: result.rows,
                insertId: result.insertId ?? null,
                rowsAffected: result.rowsAffected
            };
        }
    };
}
