import {logError} from '../utils/logError';

const convertToColumnName = memberName =>
    memberName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

export const PLAIN_COLUMN = {encode: value => value, decode: value => value};

export const BOOLEAN_COLUMN = {encode: Number, decode: Boolean};

/** A JSON column that reads as `fallback` when it is NULL or corrupt. */
export const createJsonColumn = fallback => ({
    encode: value => (value === null ? null : JSON.stringify(value)),
    decode(text) {
        try {
            return JSON.parse(text) ?? fallback;
        } catch (error) {
            logError('A JSON column is corrupt', error);
            return fallback;
        }
    }
});

const COLUMN_FACTORY_BY_TYPE = {
    plain: () => PLAIN_COLUMN,
    boolean: () => BOOLEAN_COLUMN,
    json: createJsonColumn
};

/** The codecs for a declaration of members in utils/entities.js. */
export const createColumns = members =>
    Object.fromEntries(
        Object.entries(members).map(([name, {type, defaultValue}]) => [
            name,
            COLUMN_FACTORY_BY_TYPE[type](defaultValue)
        ])
    );

/**
 * Maps between objects and the rows of one table.
 *
 * @param {object} codecs `{encode, decode, name?}` for each member; the column
 *     name defaults to the member's name in snake case
 */
export function createTable(tableName, keyColumnName, codecs) {
    const columns = Object.entries(codecs).map(([member, codec]) => ({
        member,
        name: convertToColumnName(member),
        ...codec
    }));

    function encodeValues(values) {
        const presentColumns = columns.filter(
            ({member}) => values[member] !== undefined
        );
        return {
            names: presentColumns.map(({name}) => name),
            parameters: presentColumns.map(({member, encode}) =>
                encode(values[member])
            )
        };
    }

    return {
        decodeRow(row) {
            const values = {};
            for (const {member, name, decode} of columns) {
                values[member] = decode(row[name]);
            }
            return values;
        },
        insertRow(connection, values) {
            const {names, parameters} = encodeValues(values);
            const placeholders = names.map(() => '?');
            return connection.execute(
                `INSERT INTO ${tableName} (${names}) VALUES (${placeholders})`,
                parameters
            );
        },
        /** Inserts or replaces `rows`, each of which has every member. */
        replaceRows(connection, rows) {
            const placeholders = `(${columns.map(() => '?')})`;
            return connection.execute(
                `INSERT OR REPLACE INTO ${tableName} (${columns.map(
                    ({name}) => name
                )})
                 VALUES ${rows.map(() => placeholders)}`,
                rows.flatMap(row => encodeValues(row).parameters)
            );
        },
        /** Sets the columns whose members are present in `values`. */
        updateRow(connection, key, values) {
            const {names, parameters} = encodeValues(values);
            const assignments = names.map(name => `${name} = ?`);
            return connection.execute(
                `UPDATE ${tableName} SET ${assignments} WHERE ${keyColumnName} = ?`,
                [...parameters, key]
            );
        }
    };
}
