/**
 * @typedef {object} DocumentRow
 * @property {string} id
 * @property {'field'|'flag'|'guidanceLine'|'implement'|'mix'} kind
 * @property {string|null} parentId The field or job that the document belongs to.
 * @property {string} content The document as JSON.
 * @property {number} revision Changes with each write.
 */

/** The kinds that belong to a field or a job. */
export const CHILD_KINDS = ['flag', 'guidanceLine'];

const SELECT_DOCUMENTS =
    'SELECT id, kind, parent_id AS parentId, content, revision FROM documents';
// A list is bound as one JSON parameter, since SQLite limits the number of parameters.
const LIST_PARAMETER = '(SELECT value FROM json_each(?))';

/** @returns {Promise<DocumentRow[]>} The rows of those `ids` that exist. */
export async function findDocumentRows(connection, ids) {
    const {rows} = await connection.execute(
        `${SELECT_DOCUMENTS} WHERE id IN ${LIST_PARAMETER}`,
        [JSON.stringify(ids)]
    );
    return rows;
}

/** `{content}` of each document of a kind. SQLite removes `omittedMember`, so that it is never parsed here. */
export async function listDocumentContents(
    connection,
    {kind, parentId, omittedMember}
) {
    const content = omittedMember
        ? `json_remove(content, '$.${omittedMember}')`
        : 'content';
    const select = `SELECT ${content} AS content FROM documents`;
    const {rows} = await (parentId === undefined
        ? connection.execute(`${select} WHERE kind = ?`, [kind])
        : connection.execute(
              `${select} INDEXED BY documents_by_parent WHERE parent_id = ? AND kind = ?`,
              [parentId, kind]
          ));
    return rows;
}

/** The ids of the documents that `ids` name, and of the children of the documents or jobs that they name. */
export async function listDocumentIdsWithChildren(connection, ids) {
    const {rows} = await connection.execute(
        `SELECT id FROM documents WHERE id IN ${LIST_PARAMETER} OR parent_id IN ${LIST_PARAMETER}`,
        [JSON.stringify(ids), JSON.stringify(ids)]
    );
    return rows.map(row => row.id);
}

export const saveDocumentRows = (connection, rows) =>
    connection.execute(
        `INSERT OR REPLACE INTO documents (id, kind, parent_id, content)
         VALUES ${rows.map(() => '(?, ?, ?, ?)')}`,
        rows.flatMap(row => [row.id, row.kind, row.parentId, row.content])
    );

/** Resolves to `{id, kind}` for each row that existed. */
export async function deleteDocumentRows(connection, ids) {
    const {rows} = await connection.execute(
        `DELETE FROM documents WHERE id IN ${LIST_PARAMETER} RETURNING id, kind`,
        [JSON.stringify(ids)]
    );
    return rows;
}

/** `{id, kind, parentId, revision}` of every document, without its content. */
export async function listDocumentVersions(connection) {
    const {rows} = await connection.execute(
        'SELECT id, kind, parent_id AS parentId, revision FROM documents'
    );
    return rows;
}
