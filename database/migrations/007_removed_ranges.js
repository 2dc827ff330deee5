// A pass holds ranges of removed points in place of one trim index.
export default [
    `ALTER TABLE passes ADD COLUMN removed_ranges TEXT NOT NULL DEFAULT '[]'`,
    'ALTER TABLE passes ADD COLUMN counted_started_at TEXT',
    'ALTER TABLE passes ADD COLUMN counted_ended_at TEXT',
    `UPDATE passes SET
        removed_ranges = json_array(
            json_object('startIndex', trim_index, 'endIndex', point_count)
        ),
        counted_started_at = iif(trim_index > 0, started_at, NULL),
        counted_ended_at = trimmed_at
    WHERE trim_index < point_count`,
    'ALTER TABLE passes DROP COLUMN trim_index',
    'ALTER TABLE passes DROP COLUMN trimmed_at',

    // A checkpoint holds a copy of its last pass. Dropping it instead would
    // recalculate the job, which may change its totals.
    `UPDATE checkpoints SET state = json_remove(
        json_set(
            state,
            '$.pass.removedRanges', json(coalesce((
                SELECT removed_ranges FROM passes
                WHERE pass_key = state ->> '$.pass.passKey'
            ), '[]')),
            '$.passMeter.countedPointCount', state -> '$.passMeter.untrimmedPointCount',
            '$.passMeter.countedStartMs', iif(
                state ->> '$.passMeter.untrimmedPointCount' > 0,
                state ->> '$.passMeter.startMs',
                NULL
            ),
            '$.passMeter.countedEndMs', state -> '$.passMeter.untrimmedEndMs'
        ),
        '$.pass.trimIndex',
        '$.passMeter.untrimmedPointCount',
        '$.passMeter.untrimmedEndMs'
    )
    WHERE iif(json_valid(state), json_type(state, '$.pass') = 'object', 0)`
];
