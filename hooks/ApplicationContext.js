import {createContext} from 'react';

/** Holds what `createApplication` returns. */
export default createContext(null);
