import isEqual from 'fast-deep-equal';

/** The entries of `members` whose value differs from that in `originalMembers`. */
export const pickChangedMembers = (members, originalMembers) =>
    Object.fromEntries(
        Object.entries(members).filter(
            ([name, value]) => !isEqual(value, originalMembers[name])
        )
    );
