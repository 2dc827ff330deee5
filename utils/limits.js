// The server enforces the same limits; see docs/server.md.
export const LIMITS = {
    shortTextLength: 120,
    customerLength: 300,
    notesLength: 5000,
    productCount: 20,
    weatherReadingCount: 200,
    loadCount: 500,
    tankAmount: 1e12,
    pointCount: 500000,
    passCount: 5000,
    documentBytes: 1000000,
    boundaryPositionCount: 25000,
    fieldExtentM: 50000,
    curveLengthM: 10000,
    curvePositionCount: 10000,
    importFieldCount: 5000,
    importFileBytes: 30000000,
    importUnzippedBytes: 60000000,
    minimumWidthM: 0.5,
    maximumWidthM: 60,
    sectionCount: 16,
    implementOffsetM: 60,
    capacity: 10000000000,
    enteredAreaM2: 100000000,
    rate: 10000000,
    reentryHours: 8760,
    windMph: 200,
    minimumTempF: -80,
    maximumTempF: 160
};

/** The maximum length of each text that the user enters about a field. */
export const FIELD_TEXT_LIMITS = {
    name: LIMITS.shortTextLength,
    customer: LIMITS.customerLength,
    fsaFarmNumber: LIMITS.shortTextLength,
    fsaTractNumber: LIMITS.shortTextLength,
    fsaFieldNumber: LIMITS.shortTextLength,
    notes: LIMITS.notesLength
};
