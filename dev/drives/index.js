export {generateBoundaryDrive} from './boundaryDrive';
export {
    DEFAULT_ORIGIN,
    DEFAULT_START_TIME,
    generateDrive
} from './generateDrive';
export {generateOffsetDrive} from './offsetDrive';
export {
    generateCircleDrive,
    generateFieldDrive,
    generateStraightDrive
} from './patterns';
