import {METERS_PER_FOOT} from '../../utils/units';

const createProduct = (name, rate, rateUnit, label = {}) => ({
    name,
    rate,
    rateUnit,
    registrationNumber: null,
    activeIngredient: null,
    reentryHours: null,
    ...label
});

const createReading = (phase, windMph, windDir, tempF) => ({
    phase,
    source: 'typed',
    windMph,
    windDir,
    tempF
});

const createImplement = (implementType, widthFt) => ({
    implementType,
    widthM: widthFt * METERS_PER_FOOT,
    widthUnit: 'ft'
});

export const SPRAY_DETAILS = {
    name: 'North quarter',
    ...createImplement('spray', 90),
    crop: 'Soybeans',
    operator: 'Lead applicator',
    licenseNumber: 'CA-000123',
    customer: 'Example Farms, 100 County Road 12',
    targetPest: 'Waterhemp and giant foxtail',
    sprayVolume: 15,
    sprayVolumeUnit: 'gal/ac',
    notes: 'Stayed one boom width back from the waterway.',
    products: [
        createProduct('Glyphosate 41%', 32, 'fl oz/ac', {
            registrationNumber: '00000-001',
            activeIngredient: 'Glyphosate',
            reentryHours: 4
        }),
        createProduct('Ammonium sulfate', 2.5, 'lb/ac')
    ],
    weatherReadings: [
        createReading('start', 6, 'NW', 68),
        createReading('end', 8, 'WNW', 72)
    ]
};

export const SPREAD_DETAILS = {
    ...createImplement('spread', 80),
    crop: 'Corn',
    operator: 'Farm manager',
    products: [createProduct('Urea 46-0-0', 180, 'lb/ac')],
    weatherReadings: [createReading('start', 4, 'S', 61)]
};

export const TILLAGE_DETAILS = {
    ...createImplement('tillage', 42),
    operator: 'Farm manager',
    notes: 'Wet in the south-east corner.'
};

export const PLANT_DETAILS = {
    ...createImplement('plant', 60),
    crop: 'Corn',
    operator: 'Farm manager',
    products: [createProduct('108-day hybrid', 34000, 'seeds/ac')]
};
