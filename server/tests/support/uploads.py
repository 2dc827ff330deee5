import copy


def replace_member(upload, path, value):
    """Return a copy of `upload` with the member at a dotted path, such as `passes.0.id`, set."""
    result = copy.deepcopy(upload)
    *parent_keys, key = (int(part) if part.isdigit() else part for part in path.split("."))
    parent = result
    for parent_key in parent_keys:
        parent = parent[parent_key]
    parent[key] = value
    return result


def rename_job(upload, name, base_revision):
    return replace_member(upload, "job.name", name) | {"baseRevision": base_revision}
