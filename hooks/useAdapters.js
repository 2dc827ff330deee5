import {useContext} from 'react';

import ApplicationContext from './ApplicationContext';

export default function useAdapters() {
    return useContext(ApplicationContext).adapters;
}
