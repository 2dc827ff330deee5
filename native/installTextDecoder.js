import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

// The boundary importers and their shapefile library decode legacy code pages
// through this global, which React Native does not provide.
global.TextDecoder = TextDecoder;
