export const hasLocationAccess = permission =>
    permission?.access === 'foreground' || permission?.access === 'background';

export const canReceiveFixes = permission =>
    hasLocationAccess(permission) &&
    permission.isLocationEnabled &&
    permission.hasGpsProvider;
